import { afterAll, beforeAll, describe, expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { startDemoServer } from "../testing/demo-server";
import { renderScreen } from "../testing/render-screen";
import { screens as employer } from "./roles/employer";
import { screens as reviewer } from "./roles/reviewer";
import { screens as seeker } from "./roles/seeker";

let server = null;
beforeAll(async () => {
  server = await startDemoServer();
});
afterAll(() => server.close());

const first = async (answer) => (await answer).items[0];
const showing = (text) => async () => ({ text });
/** A screen that lists things shows the first one's field, and so does a screen that is opened on it. */
const about =
  (list, field, idField = "id") =>
  async (api) => {
    const item = await first(list(api));
    return { text: item[field], params: { id: item[idField] } };
  };
const nearest = (api) => api.postings.list({ filters: {} });
const accountScreens = {
  Account: showing("Sign out"),
  SetupAccount: showing("Sign out"),
  ChangePassword: showing(/code/),
};

const EXPECTED = {
  seeker: {
    ...accountScreens,
    Map: showing(/\d+ jobs/),
    JobList: about(nearest, "title"),
    Filters: showing("Retail"),
    Job: about(nearest, "title"),
    Apply: about(nearest, "title"),
    Saved: showing(/\$\d/),
    Applications: about((api) => api.applications.mine({}), "title"),
    Thread: about((api) => api.applications.mine({}), "title"),
    HomeSetup: showing("Use my location"),
    Alerts: showing(/alert/i),
  },
  employer: {
    ...accountScreens,
    Postings: about((api) => api.postings.mine({}), "title"),
    PostingEditor: async (api) => ({ text: "Preview", params: { id: (await first(api.postings.mine({}))).id } }),
    PostingImport: showing("Choose a file"),
    Applicants: showing("Sample seeker"),
    PostingApplicants: async (api) => ({
      text: "Sample",
      params: { id: (await first(api.applications.forEmployer({}))).postingId },
    }),
    Thread: about((api) => api.applications.forEmployer({}), "title"),
    Locations: showing("Highland"),
    Location: async (api) => ({ text: /Save/, params: { id: (await first(api.postings.mine({}))).locationId } }),
    BusinessSetup: showing(/Business name/),
  },
  reviewer: {
    ...accountScreens,
    Queue: about((api) => api.reviews.queue({}), "title"),
    Review: about((api) => api.reviews.queue({}), "title", "postingId"),
    Reports: about((api) => api.reports.list({}), "title"),
    Report: about((api) => api.reports.list({}), "title"),
    Record: showing(/Approved/),
  },
};

describe.each(Object.entries({ seeker, employer, reviewer }))("on the real server, the %s's", (role, screens) => {
  test.each(screens)("$name screen shows its content", async ({ name, component }) => {
    const { token, user } = await server.client().demo.signIn({ role });
    const client = server.client(token);
    const { text, params } = await EXPECTED[role][name](client);
    await renderScreen(component, { client, role, user, params });
    expect(await screen.findAllByText(text, { exact: false }, { timeout: 20_000 })).not.toHaveLength(0);
  });
});
