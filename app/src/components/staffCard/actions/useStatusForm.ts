import { statusForm } from "@athlete-monitor/domain/api/statuses";
import {
  FITNESS,
  absenceOn,
  fitnessOn,
  type Status,
  type StatusPeriod,
} from "@athlete-monitor/domain/statuses";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type * as z from "zod";
import { useToday } from "../../../state/team/useToday";
import { useCheckedForm } from "../../form/useCheckedForm";
import { useCardAsRead, type CardDialogProps } from "./useCardAsRead";

type Period = z.infer<typeof statusForm>;

export const useStatusForm = (props: CardDialogProps) => {
  const today = useToday();
  const { card, outdated, save } = useCardAsRead(props);
  /** What is in force comes with its days and note. Any other absence starts as today alone. */
  const startOf = (status: Status) => {
    const inForce = (status === "away" ? absenceOn : fitnessOn)(props.card.statuses, today);
    const opened = inForce?.status === status ? inForce : undefined;
    return {
      from: (status === "away" && opened?.from) || today,
      until: opened ? opened.until : status === "away" ? today : null,
      note: opened?.note ?? "",
    };
  };

  const params = { id: card.athleteId };
  const basedOn = card.statusVersion;
  const send = (period: Period) =>
    save((client) =>
      client.call("setStatus", { params, body: { ...period, keepsAbsence: true, basedOn } }),
    );

  const fitness = fitnessOn(props.card.statuses, today)?.status;
  const first = FITNESS.find((known) => known === fitness) ?? "available";
  const form = useCheckedForm({
    schema: statusForm,
    defaultValues: { status: first, ...startOf(first) },
    // A form that was open over midnight still means today.
    save: (period) => send(period.status === "away" ? period : { ...period, from: today }),
  });
  const values = form.watch();
  const [filledNote, setFilledNote] = useState(startOf(first).note);
  const hasTyped = (values.note ?? "").trim() !== filledNote;

  const fill = (
    status: Status,
    { from, until, note }: Omit<StatusPeriod, "status">,
    corrects?: string,
  ) => {
    form.setValue("status", status);
    form.setValue("corrects", corrects);
    form.setValue("from", from);
    form.setValue("until", until);
    if (!hasTyped) {
      form.setValue("note", note ?? "");
      setFilledNote(note ?? "");
    }
    form.forgetErrors();
  };

  const choose = (status: Status) => {
    // A last day that the user has set goes with them between Modified and Out.
    const isOwnLastDay = values.until !== startOf(values.status).until;
    const keepsLastDay =
      isOwnLastDay && ![status, values.status].some((one) => one === "away" || one === "available");
    if (status !== values.status)
      fill(status, { ...startOf(status), ...(keepsLastDay && { until: values.until }) });
  };

  const removal = useMutation({
    mutationFn: ({ from }: StatusPeriod) =>
      save((client) =>
        client.call("removeAbsence", { params: { ...params, from }, body: { basedOn } }),
      ),
  });

  const correct = (absence: StatusPeriod) => fill("away", absence, absence.from);
  return { card, outdated, form, values, hasTyped, choose, correct, removal };
};
