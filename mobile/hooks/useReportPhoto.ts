import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PhotoAdapter, PhotoSource } from '@/device/photos';

interface PhotoResult {
  fileName: string | null;
  failure: 'denied' | 'failed' | null;
}

export interface ReportPhoto extends PhotoResult {
  /** Set while the picker is open or its image is being resized. */
  pendingSource: PhotoSource | null;
  pickPhoto: (source: PhotoSource) => void;
  removePhoto: () => void;
}

async function requestPhoto(photos: PhotoAdapter, source: PhotoSource): Promise<PhotoResult> {
  try {
    // The system's gallery picker needs no permission.
    if (source === 'camera' && !(await photos.requestCameraPermission())) {
      return { fileName: null, failure: 'denied' };
    }
    return { fileName: await photos.pickPhoto(source), failure: null };
  } catch {
    return { fileName: null, failure: 'failed' };
  }
}

/** The photo of an open form. When the form closes, files that no report uses are deleted. */
export function useReportPhoto(): ReportPhoto {
  const { photos, reports } = useServices();
  const request = useMutation({
    mutationFn: (source: PhotoSource) => requestPhoto(photos, source),
  });

  useEffect(() => () => reports.deleteUnusedPhotos(), [reports]);

  return {
    ...(request.data ?? { fileName: null, failure: null }),
    pendingSource: request.isPending ? request.variables : null,
    pickPhoto: request.mutate,
    removePhoto: request.reset,
  };
}
