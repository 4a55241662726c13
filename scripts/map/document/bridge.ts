import type { MapCommand, MapEvent } from '@/components/map/mapMessages';

declare const ReactNativeWebView: { postMessage(message: string): void };

export function sendEvent(event: MapEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function addCommandListener<Type extends MapCommand['type']>(
  type: Type,
  listener: (command: Extract<MapCommand, { type: Type }>) => void
): void {
  function handleMessage(event: MessageEvent<string>): void {
    const command = JSON.parse(event.data);
    if (command.type === type) listener(command);
  }
  // Android dispatches the event on `document` without bubbling, so `window` must capture it.
  window.addEventListener('message', handleMessage, { capture: true });
}
