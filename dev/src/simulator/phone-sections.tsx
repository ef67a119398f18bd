import { DAY_MS, HOUR_MS } from "@spoorlight/common/durations";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { StoreSubscription } from "../billing/store-account";
import { reinstallApp, SCENARIOS } from "../scenarios/install-scenario";
import { ButtonRow, Select, YES_NO } from "./controls";
import { simulatedClock, simulator } from "./simulator";

export function PhoneSection(): ReactNode {
  const { phone } = simulator;
  const clockOffsetMs = useStore(phone, (state) => state.clockOffsetMs);
  const shiftClock = (offsetMs: number): void =>
    phone.setState({ clockOffsetMs: clockOffsetMs + offsetMs });

  return (
    <section>
      <h3>Phone{clockOffsetMs !== 0 && `, clock shifted by ${clockOffsetMs / HOUR_MS} h`}</h3>
      <ButtonRow
        actions={{
          "−1 h": () => shiftClock(-HOUR_MS),
          "+1 h": () => shiftClock(HOUR_MS),
          "+1 day": () => shiftClock(DAY_MS),
          "Real time": () => shiftClock(-clockOffsetMs),
        }}
      />
      <Select label="Signal" store={phone} field="hasSignal" options={YES_NO} />
      <Select
        label="Weather source"
        store={phone}
        field="weather"
        options={{
          "Passing front": "front",
          "1016 after 1018": "falling",
          Calm: "calm",
          Slow: "slow",
          Failing: "failing",
        }}
      />
      <Select label="Map, on reload" store={phone} field="hasMap" options={YES_NO} />
      <Select label="Disk full" store={phone} field="isDiskFull" options={YES_NO} />
      <Select
        label="Text size"
        store={phone}
        field="textScale"
        options={{ "100%": 1, "130%": 1.3 }}
      />
    </section>
  );
}

/** Restarts the app, which asks the store when it starts. */
function setSubscription(subscription: StoreSubscription | null): void {
  simulator.account.setState({ subscription, isOnDevice: true });
  window.location.reload();
}

function createSubscription(inTrial: boolean, daysLeft: number): StoreSubscription {
  return { plan: "yearly", inTrial, expiresAtMs: simulatedClock.now() + daysLeft * DAY_MS };
}

export function StoreSection(): ReactNode {
  return (
    <section>
      <h3>Subscription</h3>
      <ButtonRow
        actions={{
          None: () => setSubscription(null),
          Trial: () => setSubscription(createSubscription(true, 1)),
          Yearly: () => setSubscription(createSubscription(false, 300)),
          Lapsed: () => setSubscription(createSubscription(false, -10)),
        }}
      />
      <Select
        label="Next purchase"
        store={simulator.account}
        field="nextPurchase"
        options={{ Succeeds: "succeeds", Cancelled: "cancelled", Fails: "fails" }}
      />
      <h3>Replace the app’s data</h3>
      <div className="row">
        {Object.keys(SCENARIOS).map((name) => (
          <a key={name} href={`?scenario=${name}`}>
            {name}
          </a>
        ))}
      </div>
      <ButtonRow actions={{ Reinstall: reinstallApp }} />
    </section>
  );
}
