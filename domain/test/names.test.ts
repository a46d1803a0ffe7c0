import { expect, test } from "vitest";
import { tellApart, withoutTag } from "../src/names";

const person = (id: string, displayName: string, isFormer = false) => ({
  id: `${id}0000-0000-4000-8000-000000000000`,
  displayName,
  isFormer,
});
const shown = (...people: ReturnType<typeof person>[]) => {
  const names = tellApart(people);
  return people.map(({ id }) => names.get(id));
};

test("only those whose names read alike get a tag", () => {
  expect(
    shown(
      person("3f2a", "Athlete 01"),
      person("9b01", "athlete  ０１"),
      person("77c0", "Athlete 02"),
    ),
  ).toEqual(["Athlete 01 #3F2A", "athlete  ０１ #9B01", "Athlete 02"]);
});

test("a former member is tagged, and puts no tag on a present one", () => {
  expect(shown(person("3f2a", "Athlete 01", true), person("9b01", "Athlete 01"))).toEqual([
    "Athlete 01 #3F2A",
    "Athlete 01",
  ]);
});

test("a tag is never doubled, and goes with the namesake", () => {
  const tagged = person("3f2a", "Athlete 01 #3F2A");
  expect(shown(tagged, person("9b01", "Athlete 01"))).toEqual([
    "Athlete 01 #3F2A",
    "Athlete 01 #9B01",
  ]);
  expect(shown(tagged)).toEqual(["Athlete 01"]);
  expect(withoutTag(tagged.id, "Athlete #1234")).toBe("Athlete #1234");
});
