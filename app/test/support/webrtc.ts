// Stands in for react-native-webrtc: devices open, and a connection stays unconnected.
export const RTCView = 'RTCView';
export const RTCAudioSession = {
  audioSessionDidActivate: jest.fn(),
  audioSessionDidDeactivate: jest.fn(),
};

const nothing = () => {};
const stream = () => ({getTracks: () => [{}], release: nothing, toURL: String});

class RTCPeerConnection {
  addEventListener = nothing;
  addTransceiver = nothing;
  close = nothing;
  getTransceivers = () => [];
  createDataChannel = () => ({addEventListener: nothing});
  createOffer = async () => ({type: 'offer', sdp: 'offer'});
  setLocalDescription = async () => {};
}

export function registerGlobals() {
  const phone: any = Object.assign(globalThis, {RTCPeerConnection});
  (phone.navigator ??= {}).mediaDevices = {getUserMedia: async () => stream()};
}
