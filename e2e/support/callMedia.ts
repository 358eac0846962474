import {type Page, expect} from '@playwright/test';

declare global {
  interface Window {
    links: RTCPeerConnection[];
    captured: MediaStreamTrack[];
  }
}

/** From the next load on, keeps hold of the page's connections and devices, so a test can ask them. */
export const watchMedia = (page: Page, overrides: RTCConfiguration = {}) =>
  page.addInitScript(forced => {
    Object.assign(window, {links: [], captured: []});
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({...configuration, ...forced});
        window.links.push(this);
      }
    };
    const {mediaDevices} = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await open(constraints);
      window.captured.push(...stream.getTracks());
      return stream;
    };
  }, overrides);

/** For each open connection, how much has arrived so far, and by what kind of route. */
export const arrivals = (page: Page) =>
  page.evaluate(() =>
    Promise.all(
      window.links
        .filter(link => link.signalingState !== 'closed')
        .map(async link => {
          const report = new Map<string, any>();
          (await link.getStats()).forEach(stat => report.set(stat.id, stat));
          const find = (type: string, kind?: string) =>
            [...report.values()].find(
              one => one.type === type && one.kind === kind,
            );
          const audio = find('inbound-rtp', 'audio');
          const pair = report.get(find('transport')?.selectedCandidatePairId);
          return {
            energy: Number(audio?.totalAudioEnergy ?? 0),
            seconds: Number(audio?.totalSamplesDuration ?? 0),
            frames: Number(find('inbound-rtp', 'video')?.framesDecoded ?? 0),
            route: [pair?.localCandidateId, pair?.remoteCandidateId].map(
              id => report.get(id)?.candidateType,
            ),
          };
        }),
    ),
  );

// The fake microphone beeps more often than this, and far louder than the hiss of a muted one.
const STRETCH_SECONDS = 2;
const AUDIBLE_ENERGY = 0.001;

/** Waits until a stretch of the call brings just this from each of the others. */
export async function expectArriving(
  page: Page,
  fromEach: {sound: boolean; picture: boolean}[],
) {
  let before = await arrivals(page);
  let latest: typeof fromEach = [];
  await expect
    .poll(
      async () => {
        const now = await arrivals(page);
        if (now.length !== before.length) before = now;
        const gains = now.map((link, index) => ({
          seconds: link.seconds - before[index]!.seconds,
          sound: link.energy - before[index]!.energy > AUDIBLE_ENERGY,
          picture: link.frames > before[index]!.frames,
        }));
        if (gains.every(gain => gain.seconds >= STRETCH_SECONDS)) {
          latest = gains.map(({sound, picture}) => ({sound, picture}));
          before = now;
        }
        return latest;
      },
      {intervals: [300], timeout: 60_000},
    )
    .toEqual(fromEach);
}

/** Which of the microphone and the camera the page still holds. */
export const devicesInUse = (page: Page) =>
  page.evaluate(() =>
    window.captured
      .filter(track => track.readyState === 'live')
      .map(track => track.kind),
  );
