// Stands in for the native sides of callkeep, PushKit and Android's service. Their JavaScript is real.
// Like the system, it outlives a run of the app.

type SystemCall = {name: string; state: string; isMuted?: boolean};

const emitToApp = (name: string, data: unknown) =>
  require('react-native').DeviceEventEmitter.emit(name, data);

/** Keeps events until JavaScript listens, and then hands them over in one. */
function createEmitter(handOver: string) {
  const emitter = {
    isHeard: false,
    kept: [] as object[],
    send(name: string, data?: unknown) {
      if (emitter.isHeard) setImmediate(() => emitToApp(name, data));
      else emitter.kept.push({name, data});
    },
    startObserving() {
      if (emitter.isHeard) return;
      emitter.isHeard = true;
      const kept = emitter.kept.splice(0);
      if (kept.length > 0) emitter.send(handOver, kept);
    },
  };
  return emitter;
}

export const createTelephony = () => ({
  callKeep: createEmitter('RNCallKeepDidLoadWithEvents'),
  pushKit: createEmitter('RNVoipPushDidLoadWithEvents'),
  calls: new Map<string, SystemCall>(),
  rings: 0,
  hasCallingAccount: true,
  timesBroughtToFront: 0,
  service: null as any,
});

export const telephony: ReturnType<typeof createTelephony> = ((
  globalThis as any
).telephony ??= createTelephony());

function change(callId: string, changes: Partial<SystemCall>) {
  const call = telephony.calls.get(callId);
  if (call && !call.state.startsWith('ended')) Object.assign(call, changes);
}

function ring(callId: string, name: string) {
  const state = telephony.calls.get(callId)?.state;
  if (state && !state.startsWith('ended')) return;
  telephony.calls.set(callId, {name, state: 'ringing'});
  telephony.rings++;
}

export const systemScreen = {
  answer(callUUID: string) {
    // On Android the app has to say that the call is active.
    if (require('react-native').Platform.OS === 'ios')
      change(callUUID, {state: 'active'});
    telephony.callKeep.send('RNCallKeepPerformAnswerCallAction', {callUUID});
    telephony.callKeep.send('RNCallKeepDidActivateAudioSession');
  },
  hangUp(callUUID: string) {
    change(callUUID, {state: 'ended here'});
    telephony.callKeep.send('RNCallKeepPerformEndCallAction', {callUUID});
  },
  mute(callUUID: string, muted: boolean) {
    change(callUUID, {isMuted: muted});
    telephony.callKeep.send('RNCallKeepDidPerformSetMutedCallAction', {
      callUUID,
      muted,
    });
  },
};

/** What the app delegate does with a VoIP push. */
export function deliverVoipPush(payload: any) {
  ring(payload.body.callId, payload.body.callerName);
  telephony.pushKit.send('RNVoipPushRemoteNotificationReceivedEvent', payload);
}

/** What Android does once the service runs: it lasts as long as its task. */
export function runService(options: any) {
  const service = (telephony.service = {...options});
  void (globalThis as any).headlessTasks[options.taskName]()().then(() => {
    if (telephony.service === service) telephony.service = null;
  });
}

const nothing = () => {};

export function installCallModules() {
  const {AppRegistry, NativeModules, Platform} = require('react-native');
  const isIos = () => Platform.OS === 'ios';
  const tasks = ((globalThis as any).headlessTasks ??= {});
  AppRegistry.registerHeadlessTask = (name: string, task: unknown) =>
    (tasks[name] = task);

  NativeModules.RNBackgroundActions = {
    start: async (options: object) => runService(options),
  };
  NativeModules.RNVoipPushNotificationManager = {
    addListener: () => telephony.pushKit.startObserving(),
    removeListeners: nothing,
    registerVoipToken: () =>
      telephony.pushKit.send(
        'RNVoipPushRemoteNotificationsRegisteredEvent',
        'voip-token',
      ),
  };
  NativeModules.RNCallKeep = {
    addListener: () => isIos() && telephony.callKeep.startObserving(),
    removeListeners: nothing,
    registerEvents: () => telephony.callKeep.startObserving(),
    _startCallActionEventListenerAdded: nothing,
    clearInitialEvents: nothing,
    registerPhoneAccount: nothing,
    setAvailable: nothing,
    canMakeMultipleCalls: nothing,
    toggleAudioRouteSpeaker: nothing,
    hasPhoneAccount: async () => telephony.hasCallingAccount,
    backToForeground: () => telephony.timesBroughtToFront++,
    displayIncomingCall: (callId: string, ...rest: any[]) =>
      ring(callId, rest[isIos() ? 3 : 1]),
    startCall(callUUID: string, _: string, name: string) {
      telephony.calls.set(callUUID, {name, state: 'dialling'});
      telephony.callKeep.send('RNCallKeepDidReceiveStartCallAction', {
        callUUID,
      });
    },
    answerIncomingCall: systemScreen.answer,
    setMutedCall: systemScreen.mute,
    setCurrentCallActive: (callId: string) => change(callId, {state: 'active'}),
    reportConnectedOutgoingCallWithUUID: (callId: string) =>
      change(callId, {state: 'active'}),
    reportEndCallWithUUID: (callId: string, reason: number) =>
      change(callId, {state: `ended ${reason}`}),
  };
}
