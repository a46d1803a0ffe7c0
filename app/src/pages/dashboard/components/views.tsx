import { useState } from "react";
import { useChosenGroup } from "../../../state/dashboard/chosenGroup";
import { Weeks } from "../weeks/weeks";
import { Bar, type DashboardView } from "./bar/bar";
import { Squad, type SquadProps } from "./squad";

/** Today or Weeks, under the group and the search that both follow. */
export const Views = (props: Omit<SquadProps, "group" | "search" | "onSearch">) => {
  const { latest, today } = props;
  const [view, setView] = useState<DashboardView>("today");
  const [search, setSearch] = useState("");
  const narrowing = { group: useChosenGroup(latest.groups), search, onSearch: setSearch };
  return (
    <>
      <Bar view={view} onView={setView} groups={latest.groups} {...narrowing} />
      {view === "today" ? (
        <Squad {...props} {...narrowing} />
      ) : (
        <Weeks cards={latest.cards} today={today} {...narrowing} />
      )}
    </>
  );
};
