import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from './types';

const FRAME_MS = 150;

function readFrame(video: HTMLVideoElement): string[] {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas =
    width > 0 && new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!canvas) return [];
  canvas.drawImage(video, 0, 0);
  const { data } = canvas.getImageData(0, 0, width, height);
  const text = jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
  return text ? [text] : [];
}

/** The preview reads QR codes from the computer's camera. */
export function QrCamera({ active, onRead, onReady, onUnavailable }: QrCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(() => video.current && onRead(readFrame(video.current)));

  useEffect(() => {
    if (!active) return;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then((stream) => {
        if (video.current) video.current.srcObject = stream;
        return stream;
      }, onUnavailable);
    const timer = setInterval(() => read(), FRAME_MS);
    return () => {
      clearInterval(timer);
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [active, onUnavailable]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={() => onReady({ hasTorch: false })}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
