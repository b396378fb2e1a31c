import AsyncStorage from "@react-native-async-storage/async-storage";

let turn: Promise<unknown> = Promise.resolve();

/** Calls run in the order made, so that an update never works from a stale value. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = turn.then(task);
  turn = result.catch(() => undefined);
  return result;
}

async function parsed<Value>(key: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : JSON.parse(text);
}

/** JSON values that outlive the app's process. */
export const storage = {
  read: <Value>(key: string) => inTurn(() => parsed<Value>(key)),

  write: (key: string, value: unknown) => inTurn(() => AsyncStorage.setItem(key, JSON.stringify(value))),

  /** Reads and writes as one step, and gives the new value. */
  update: <Value>(key: string, change: (stored: Value | undefined) => Value) =>
    inTurn(async () => {
      const value = change(await parsed<Value>(key));
      await AsyncStorage.setItem(key, JSON.stringify(value));
      return value;
    }),

  remove: (keys: string[]) => inTurn(() => AsyncStorage.multiRemove(keys)),

  /** Tells of another browser tab's update. A phone has no second tab. */
  watch:
    (_key: string, _onUpdate: () => void): (() => void) =>
    () => {},

  /** Runs a task while no other browser tab runs one of that name. */
  exclusively: (_name: string, task: () => Promise<void>): Promise<void> => task(),
};
