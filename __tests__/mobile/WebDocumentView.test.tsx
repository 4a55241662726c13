import { render, screen } from '@testing-library/react-native';

import { WebDocumentView } from '@/device/WebDocumentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(props = {}) {
  render(<WebDocumentView html="<p></p>" {...props} />);
  return screen.root.props;
}

it.each([
  ['about:blank', true],
  ['https://example.test/', false],
  ['tel:000', false],
])('decides navigation to %s as %s', (url, isAllowed) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('passes the data of a message event to onMessage', () => {
  const onMessage = jest.fn();

  renderWebView({ onMessage }).onMessage({ nativeEvent: { data: '{}' } });

  expect(onMessage).toHaveBeenCalledWith('{}');
});

it.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a failure',
  handlerName => {
    const onFailure = jest.fn();

    renderWebView({ onFailure })[handlerName]();

    expect(onFailure).toHaveBeenCalledTimes(1);
  }
);
