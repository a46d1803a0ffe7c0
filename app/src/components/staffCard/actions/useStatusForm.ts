import { statusForm } from "@athlete-monitor/domain/api/statuses";
import { STATUSES, periodOn, type Status } from "@athlete-monitor/domain/statuses";
import { useMutation } from "@tanstack/react-query";
import type * as z from "zod";
import { useToday } from "../../../state/team/useToday";
import { useCheckedForm } from "../../form/useCheckedForm";
import { useCardAsRead, type CardDialogProps } from "./useCardAsRead";

type Period = z.infer<typeof statusForm>;

export const useStatusForm = (props: CardDialogProps) => {
  const today = useToday();
  const { card, outdated, save } = useCardAsRead(props);
  const opened = periodOn(props.card.statuses, today);
  /** The status in force comes with its last day and note, and any other starts blank. */
  const startOf = (status: Status) => ({
    until: (status === opened?.status && opened.until) || null,
    note: (status === opened?.status && opened.note) || "",
  });

  const send = (period: Period) =>
    save((client) =>
      client.call("setStatus", {
        params: { id: card.athleteId },
        body: { ...period, basedOn: card.statusVersion },
      }),
    );

  const first = STATUSES.find((known) => known === props.card.status) ?? "available";
  const form = useCheckedForm({
    schema: statusForm,
    defaultValues: { status: first, from: today, ...startOf(first) },
    // A form that was open over midnight still means today.
    save: (period) => send(period.status === "away" ? period : { ...period, from: today }),
  });
  const values = form.watch();
  const start = startOf(values.status);
  const hasTyped = (values.note ?? "").trim() !== start.note;

  const choose = (status: Status) => {
    form.setValue("status", status);
    if (status !== "away") form.setValue("from", today);
    if (!hasTyped) form.setValue("note", startOf(status).note);
    if (values.until === start.until || status === "available") {
      form.setValue("until", startOf(status).until);
    }
    form.forgetErrors();
  };

  const callOff = useMutation({
    mutationFn: ({ from, until }: Pick<Period, "from" | "until">) =>
      send({ status: "available", from, until, note: null }),
  });

  return { card, outdated, form, values, hasTyped, choose, callOff };
};
