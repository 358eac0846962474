export const releaseStream = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

export function playSound(track: MediaStreamTrack) {
  const player = new Audio();
  player.srcObject = new MediaStream([track]);
  // A page that holds the microphone may play, so this fails only when it is stopped first.
  player.play().catch(() => undefined);
  return () => {
    player.srcObject = null;
  };
}
