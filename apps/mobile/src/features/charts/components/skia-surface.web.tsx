import { useQuery } from '@tanstack/react-query';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { useLayoutEffect, useRef } from 'react';
import type * as Native from './skia-surface';

async function loadPainter() {
  // Fetched here, a failure can be tried again: Skia's loader would remember it.
  const response = await fetch(Asset.fromModule(wasm).uri);
  if (!response.ok) throw new Error(`No Skia: status ${response.status}`);
  const { startPainter } = await import('../browser-painter');
  return startPainter(await response.blob());
}

const usePainter = () =>
  useQuery({
    queryKey: ['skia'],
    queryFn: loadPainter,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: Infinity,
    retry: false
  });

export const useSkiaFailed: typeof Native.useSkiaFailed = () => {
  const { data, errorUpdateCount } = usePainter();
  return !data && errorUpdateCount > 0;
};

export const SkiaSurface: typeof Native.SkiaSurface = ({ size, shapes }) => {
  const element = useRef<HTMLCanvasElement>(null);
  const paint = usePainter().data;

  useLayoutEffect(() => {
    if (element.current) paint?.(element.current, size, shapes);
  }, [paint, size, shapes]);

  return <canvas ref={element} style={size} />;
};
