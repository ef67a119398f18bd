// Replaces the native half of react-native-worklets. A worklet is rebuilt from the code and closure
// that Babel serialized, as on a phone, so a call from it to a non-worklet function throws.

const hostObjects = new WeakSet<object>();
const remoteFunctions = new WeakMap<object, Function>();
const jsThreadQueue: (() => void)[] = [];

/** A host object is shared between runtimes instead of copied. */
export function markHostObject<Value extends object>(value: Value): Value {
  hostObjects.add(value);
  return value;
}

function copyFunction(source: any): Function {
  if (source.__initData) {
    const worklet = new Function(`return (${source.__initData.code}\n)`)();
    return worklet.bind({ __closure: copyToRuntime(source.__closure) });
  }
  const remoteFunction = () => {
    throw new Error(`A worklet called the non-worklet function "${source.name}".`);
  };
  remoteFunctions.set(remoteFunction, source);
  return remoteFunction;
}

function copyToRuntime(value: any): any {
  if (hostObjects.has(value)) return value;
  if (typeof value === "function") return copyFunction(value);
  if (Array.isArray(value)) return value.map(copyToRuntime);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyToRuntime(item)]));
}

export function flushJsThreadQueue(): void {
  jsThreadQueue.splice(0).forEach((task) => task());
}

export const workletsModule = {
  createWorkletRuntime: () => ({}),
  scheduleOnRuntime: (_runtime: unknown, worklet: Function) => copyToRuntime(worklet)(),
  scheduleOnRN: markHostObject((remoteFunction: Function, ...args: unknown[]) => {
    jsThreadQueue.push(() => remoteFunctions.get(remoteFunction)!(...args));
  }),
  createSynchronizable: (value: unknown) =>
    markHostObject({
      getBlocking: () => value,
      setBlocking: (next: unknown) => {
        value = typeof next === "function" ? next(value) : next;
      },
    }),
};
