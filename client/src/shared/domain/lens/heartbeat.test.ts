import { createHeartbeat } from "./heartbeat";

jest.useFakeTimers();

it("calls the listener 4 times for a second of frames", () => {
  const listener = jest.fn();
  const sendHeartbeat = createHeartbeat(listener);
  for (let frame = 0; frame < 40; frame++) {
    sendHeartbeat();
    jest.advanceTimersByTime(25);
  }
  expect(listener).toHaveBeenCalledTimes(4);
});
