import {z} from 'zod';

const candidateSchema = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.number().nullish(),
});

const signalSchema = z.object({
  /** Rises with each offer, so that a repeat or a straggler is known for what it is. */
  round: z.number(),
  sdp: z.string().optional(),
  candidates: z.array(candidateSchema),
});
type Round = z.infer<typeof signalSchema>;

interface NegotiationOptions {
  /** Only one end of a link ever offers, so two offers never collide. */
  isOfferer: boolean;
  send: (signal: Round) => void;
  beforeAnswer: () => Promise<unknown>;
}

/** Offers, answers and candidates over a channel that may lose any of them. Run one step at a time. */
export function createNegotiation(
  connection: RTCPeerConnection,
  {isOfferer, send, beforeAnswer}: NegotiationOptions,
) {
  let mine: Round = {round: 0, candidates: []};
  let heardRound = 0;
  const heardCandidates = new Set<string>();

  connection.addEventListener('icecandidate', ({candidate: found}) => {
    if (!found?.candidate) return;
    const {candidate, sdpMid, sdpMLineIndex} = found;
    const candidates = [{candidate, sdpMid, sdpMLineIndex}];
    mine.candidates.push(...candidates);
    if (mine.sdp) send({round: mine.round, candidates});
  });

  function repeat() {
    if (mine.sdp) send(mine);
  }

  async function describe(round: number, own: RTCSessionDescriptionInit) {
    mine = {round, candidates: []};
    await connection.setLocalDescription(own);
    mine.sdp = own.sdp;
    repeat();
  }

  async function hearDescription(round: number, sdp: string) {
    if (round === heardRound && !isOfferer) return repeat();
    if (round <= heardRound || (isOfferer && round !== mine.round)) return;
    const type = isOfferer ? 'answer' : 'offer';
    await connection.setRemoteDescription({type, sdp});
    heardRound = round;
    heardCandidates.clear();
    if (isOfferer) return;
    await beforeAnswer();
    await describe(round, await connection.createAnswer());
  }

  return {
    /** Sends the offer and its candidates again, which the other end answers with all of its own. */
    repeat,
    isAnswered: () => heardRound === mine.round,
    /** Each offer after the first looks for a new route. */
    offer: async () =>
      describe(
        mine.round + 1,
        await connection.createOffer({iceRestart: mine.round > 0}),
      ),
    async hear(signal: unknown) {
      const {round, sdp, candidates} = signalSchema.parse(signal);
      if (sdp) await hearDescription(round, sdp);
      if (round !== heardRound) return;
      for (const candidate of candidates) {
        if (heardCandidates.has(candidate.candidate)) continue;
        heardCandidates.add(candidate.candidate);
        await connection.addIceCandidate(candidate);
      }
    },
  };
}
