import { type ReactElement, type Ref, useImperativeHandle, useMemo, useRef } from 'react';
import { WebView } from 'react-native-webview';

export interface WebDocumentHandle {
  /** Dispatches a `message` event, on `window` in iOS and on `document` in Android. */
  postMessage(message: string): void;
}

export interface WebDocumentViewProps {
  html: string;
  ref: Ref<WebDocumentHandle>;
  /** Receives what the document passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Called when the document fails to load or its process ends. */
  onFailure: () => void;
}

const INLINE_DOCUMENT_URL = 'about:blank';

/** The library opens a URL outside this list in the system browser, without asking the handler. */
const ORIGIN_WHITELIST = ['*'];

/** Shows a self-contained HTML document, and refuses any navigation away from it. */
export function WebDocumentView({
  html,
  ref,
  onMessage,
  onFailure,
}: WebDocumentViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({
    postMessage: message => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request => request.url === INLINE_DOCUMENT_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      // Android would apply the system font scale to text that the document has laid out in pixels.
      textZoom={100}
    />
  );
}
