let running;

afterEach(() => {
  running?.unmount();
  running = undefined;
});

/** Starts the app as a new process would, after killing any that is running. `prepare` runs first. */
export async function launchApp(prepare) {
  const { store } = globalThis.phone;
  if (running) {
    // A killed app gets no chance to save on its way out.
    store.sabotage = () => [];
    running.unmount();
    await running.wait(0);
    jest.clearAllTimers();
    store.sabotage = null;
  }
  jest.resetModules();
  delete globalThis.__THREE__;
  prepare?.();

  // Loading the testing library sets the fake clock back to the real time.
  const now = Date.now();
  const { act, fireEvent, render } = require("@testing-library/react-native/pure");
  jest.setSystemTime(now);
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  const { App } = require("@/app/App");
  const view = render(require("react").createElement(App));
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  const textOf = (node) => (typeof node === "string" ? node : node.children.map(textOf).join(""));
  const all = (id) => view.queryAllByTestId(id);

  async function fire(id, ...event) {
    await act(async () => void fireEvent(view.getAllByTestId(id)[0], ...event));
    await wait(1);
  }

  running = {
    ...view,
    act,
    wait,
    fire,
    has: (id) => all(id).length > 0,
    texts: (id) => all(id).map(textOf),
    text: (id) => textOf(view.getByTestId(id)),
    async tap(...ids) {
      for (const id of ids) await fire(id, "press");
    },
    async fill(fields) {
      for (const [id, text] of Object.entries(fields)) await fire(id, "changeText", String(text));
    },
    tapText: (text) => act(async () => void fireEvent.press(view.getByText(text))),
    toggle(id) {
      const { on, value } = view.getByTestId(id).props;
      return fire(id, "valueChange", !(on ?? value));
    },
    /** Taps a button that draws, and gives the values after waiting out any reveal of a few. */
    async draw(...ids) {
      await running.tap(...ids);
      do await wait(600);
      while (running.has("result-next"));
      return running.texts("result-value");
    },
  };
  await wait(1);
  return running;
}

export const storedDraws = () =>
  [...globalThis.phone.store.disk]
    .filter(([key]) => key.startsWith("raffle:draw:"))
    .map(([, text]) => JSON.parse(text));
