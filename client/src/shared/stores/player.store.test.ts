import { DAY_MS } from "@spoorlight/common/durations";
import { CALL, stubClipDownload } from "../../../test/calls";
import { answerPrompt, createTestApp, grantPremium } from "../../../test/test-app";
import { playSelectedCall } from "./actions/call.actions";

const IDLE_STATUS = {
  positionSec: 0,
  isPlaying: false,
  isBuffering: false,
  hasFinished: false,
  hasFailed: false,
};

let app;
let nativePlayer;
const getPlayer = () => app.stores.player.getState();
const emitStatus = (fields) =>
  app.services.audio.createPlayer.mock.lastCall[1]({ ...IDLE_STATUS, ...fields });

beforeEach(async () => {
  nativePlayer = {
    play: jest.fn(),
    seekTo: jest.fn(),
    setLooping: jest.fn(),
    release: jest.fn(),
  };
  app = await createTestApp({ audio: { createPlayer: jest.fn(async () => nativePlayer) } });
  jest.useFakeTimers();
  getPlayer().selectCall(CALL);
});
afterEach(() => jest.useRealTimers());

test("pausing while the clip loads keeps it from ever sounding", async () => {
  const pendingPlay = getPlayer().play();
  getPlayer().pause();
  await pendingPlay;
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test("an error stays although the next status clears it", async () => {
  await getPlayer().play();
  emitStatus({ hasFailed: true });
  emitStatus({ isBuffering: true });
  expect(getPlayer().status).toBe("failed");
});

test("a clip that doesn't start within 10 s fails and is released", async () => {
  await getPlayer().play();
  jest.advanceTimersByTime(10_000);
  expect(getPlayer().status).toBe("failed");
  expect(nativePlayer.release).toHaveBeenCalled();
});

test("a finished clip is rewound for the next Play", async () => {
  await getPlayer().play();
  emitStatus({ positionSec: 4, hasFinished: true });
  expect(getPlayer()).toMatchObject({ status: "paused", positionSec: 0 });
});

test("pausing releases the player, so that the system can't resume it", async () => {
  await getPlayer().play();
  getPlayer().pause();
  expect(nativePlayer.release).toHaveBeenCalled();
});

test.each([
  [2, [[2]]],
  [CALL.durationSec, []],
])("Play from %d s seeks to %j", async (positionSec, expectedSeeks) => {
  getPlayer().seekTo(positionSec);
  await getPlayer().play();
  expect(nativePlayer.seekTo.mock.calls).toEqual(expectedSeeks);
});

test("a premium clip that was downloaded before a lapse doesn't play", async () => {
  const premiumCall = { ...CALL, premium: true };
  grantPremium(app);
  stubClipDownload(app);
  await app.stores.callDownloads.getState().downloadCall(premiumCall);
  getPlayer().selectCall(premiumCall);
  app.device.nowMs += 5 * DAY_MS;
  await answerPrompt(app.stores.paywall, playSelectedCall(app), null);
  expect(app.services.audio.createPlayer).not.toHaveBeenCalled();
});
