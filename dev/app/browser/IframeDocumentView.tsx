import { type ReactElement, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';

import type { WebDocumentViewProps } from '@/device/WebDocumentView';

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };</script>";

/** Replaces the WebView in the browser preview. */
export function IframeDocumentView({ html, ref, onMessage }: WebDocumentViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const htmlWithBridge = useMemo(() => html.replace('</head>', `${BRIDGE_SCRIPT}</head>`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: message => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  // A passive effect can run after the document has sent its first message.
  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe ref={iframeRef} srcDoc={htmlWithBridge} style={{ flex: 1, minHeight: 0, border: 0 }} />
  );
}
