import type { Thread } from "@local-job-map/core/contract/applications";
import { APPLICATION_STATUSES, STATUS_NAMES } from "@local-job-map/core/rules/application-status";
import { useMemo, useState } from "react";
import { Linking } from "react-native";
import { useQueued } from "../../api/writes";
import { usePhrase } from "../../i18n/language";
import { useHeader } from "../../navigation/header";
import { useGo, useParams } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { ChatLog } from "../../ui/chat-log";
import { IconButton } from "../../ui/icon-button";
import { Row, Rule, Stack } from "../../ui/layout";
import { Line } from "../../ui/line";
import { QueryWait } from "../../ui/query-state";
import { Screen } from "../../ui/screen";
import { Heading, Text } from "../../ui/text";
import { StatusTags } from "../applications/status-tags";
import { Unsent } from "../applications/unsent";
import { type Open, ThreadActions } from "./actions";
import { Bubble } from "./bubble";
import { Composer } from "./composer";
import { InterviewCard } from "./interview";
import { useSides, useThread } from "./queries";
import { useStrings } from "./strings";

export function ThreadScreen() {
  const t = useStrings();
  const { id } = useParams("Thread");
  const { state, messages } = useThread(id);
  const thread = state.data;
  const { mine, otherName } = useSides(thread);
  const [open, setOpen] = useState<Open>();
  const queued = useQueued("messages.send", messages).filter(
    ({ input }) => input.applicationId === id && !messages.items?.some((message) => message.id === input.id),
  );
  const action = useMemo(() => <IconButton icon="ellipsis" label={t("more")} onPress={() => setOpen("menu")} />, [t]);
  useHeader({ title: otherName, action: thread && action });

  if (!thread) {
    return (
      <Screen>
        <QueryWait query={state} shape="page" />
      </Screen>
    );
  }
  const by = (sender: string) => ({ own: sender === mine, author: sender === mine ? t("you") : otherName });
  const closedNote = thread.blockedByMe ? t("youBlocked", { name: otherName }) : t("readOnly");
  const { interview, status } = thread;
  return (
    <Screen
      scroll={false}
      footer={
        thread.writable ? <Composer applicationId={id} /> : <Banner tone="neutral" icon="lock" text={closedNote} />
      }
    >
      <ChatLog
        label={t("conversation")}
        newest={`${messages.items?.[0]?.id} ${queued.length} ${interview?.chosenTime}`}
      >
        <Summary thread={thread} onDecide={setOpen} />
        {messages.hasNextPage ? (
          <Button
            compact
            variant="quiet"
            label={t("earlier")}
            busy={messages.isFetchingNextPage}
            onPress={messages.loadMore}
          />
        ) : (
          <Bubble message={{ kind: "text", body: thread.message, sentAt: thread.createdAt }} {...by("seeker")} />
        )}
        {[...(messages.items ?? [])].reverse().map((message) => (
          <Bubble key={message.id} message={message} {...by(message.sender)} />
        ))}
        {queued.map((write) => (
          <Bubble
            key={write.key}
            message={{ kind: "text", body: write.input.body, sentAt: write.queuedAt }}
            state={write.status === "sent" ? undefined : t(write.status === "failed" ? "notSent" : "pending")}
            {...by(mine)}
          >
            {write.status === "failed" && <Unsent write={write} />}
          </Bubble>
        ))}
        {interview && status !== "closed" && <InterviewCard key={interview.times.join()} {...{ thread, interview }} />}
      </ChatLog>
      <ThreadActions {...{ thread, open, setOpen }} />
    </Screen>
  );
}

function Summary({ thread, onDecide }: { thread: Thread; onDecide(open: Open): void }) {
  const t = useStrings();
  const go = useGo();
  const phrase = usePhrase();
  const { title, status, outcome, phone, postingId, seekerCity, seekerZip } = thread;
  const forEmployer = useSides(thread).mine === "employer";
  return (
    <Stack gap={12}>
      <Row align="start">
        <Stack gap={0} grow>
          <Heading>{title}</Heading>
          {forEmployer && <Text color="muted">{`${seekerCity} ${seekerZip}`}</Text>}
        </Stack>
        {(forEmployer || outcome) && <StatusTags {...{ status, outcome, forEmployer }} />}
      </Row>
      {!forEmployer && (
        <Line
          stops={APPLICATION_STATUSES.map((stop) => phrase(STATUS_NAMES[stop]))}
          current={APPLICATION_STATUSES.indexOf(status)}
        />
      )}
      <Row wrap>
        {!forEmployer && (
          <Button compact variant="secondary" label={t("seeJob")} onPress={() => go.to("Job", { id: postingId })} />
        )}
        {forEmployer && status !== "closed" && thread.writable && !thread.interview && (
          <Button compact variant="secondary" icon="calendar" label={t("offer")} onPress={() => onDecide("offer")} />
        )}
        {forEmployer && phone && (
          <Button
            compact
            variant="secondary"
            icon="phone"
            label={t("call", { phone })}
            onPress={() => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`)}
          />
        )}
      </Row>
      <Rule heavy />
    </Stack>
  );
}
