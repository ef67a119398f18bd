import type { ReactNode } from "react";
import { useStore, type StoreApi } from "zustand";

interface SelectProps<State, Field extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Field;
  /** Values by their label. */
  options: Record<string, State[Field]>;
}

export const YES_NO = { Yes: true, No: false };

export function Select<State, Field extends keyof State>(
  props: SelectProps<State, Field>,
): ReactNode {
  const { label, store, field, options } = props;
  const value = useStore(store, (state) => state[field]);
  const names = Object.keys(options);

  return (
    <label>
      {label}
      <select
        value={names.find((name) => options[name] === value)}
        onChange={({ target }) =>
          store.setState((state) => ({ ...state, [field]: options[target.value] }))
        }
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

export function ButtonRow({ actions }: { actions: Record<string, () => void> }): ReactNode {
  return (
    <div className="row">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} onClick={action}>
          {label}
        </button>
      ))}
    </div>
  );
}
