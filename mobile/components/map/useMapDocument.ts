import type { Position } from '@rugiada/contract';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import { useColors } from '@/contexts/PaletteContext';
import type { WebDocumentHandle } from '@/device/WebDocumentView';

import { getTileImageUrl } from './mapAssets';
import { getMapColors } from './mapColors';
import type { MapCommand, MapEvent } from './mapMessages';

export interface MapDocumentOptions {
  /** Read when the document loads. From then on the document moves the pin. */
  pinPosition: Position | null;
  onPinMove: (position: Position) => void;
  /** Must be memoized, because a new function restarts the load timeout. */
  onFailure: () => void;
}

interface MapDocument {
  documentRef: RefObject<WebDocumentHandle | null>;
  isLoading: boolean;
  canZoomIn: boolean;
  canZoomOut: boolean;
  sendCommand: (command: MapCommand) => void;
  handleMessage: (message: string) => void;
}

const LOAD_TIMEOUT_MS = 15_000;

/** The app's side of the message exchange with one instance of the map document. */
export function useMapDocument({
  pinPosition,
  onPinMove,
  onFailure,
}: MapDocumentOptions): MapDocument {
  const colors = useColors();
  const documentRef = useRef<WebDocumentHandle>(null);
  const [isLoading, setIsLoading] = useState(true);
  const [zoomState, setZoomState] = useState({ canZoomIn: false, canZoomOut: false });

  const sendCommand = useCallback((command: MapCommand) => {
    documentRef.current?.postMessage(JSON.stringify(command));
  }, []);

  useEffect(() => {
    if (!isLoading) return undefined;
    const timeoutId = setTimeout(onFailure, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoading, onFailure]);

  useEffect(() => {
    if (!isLoading) sendCommand({ type: 'setColors', colors: getMapColors(colors) });
  }, [colors, isLoading, sendCommand]);

  function handleMessage(message: string): void {
    const event: MapEvent = JSON.parse(message);
    switch (event.type) {
      case 'documentLoaded':
        return sendCommand({ type: 'initialize', colors: getMapColors(colors), pinPosition });
      case 'tileRequested':
        return sendCommand({
          type: 'setTile',
          tileKey: event.tileKey,
          imageUrl: getTileImageUrl(event.tileKey),
        });
      case 'tilesLoaded':
        return setIsLoading(false);
      case 'zoomChanged':
        return setZoomState({ canZoomIn: event.canZoomIn, canZoomOut: event.canZoomOut });
      case 'pinMoved':
        return onPinMove(event.position);
    }
  }

  return { documentRef, isLoading, ...zoomState, sendCommand, handleMessage };
}
