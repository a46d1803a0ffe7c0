import type { Phone } from "../support/phone";

export const LAPTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false };

export const card = ({ page }: Phone, name = "Athlete 01") => page.getByRole("group", { name });

export const cardNames = ({ page }: Phone) =>
  page.getByRole("group").evaluateAll((cards) => cards.map((one) => one.ariaLabel));

export const markButton = (phone: Phone, name?: string) =>
  card(phone, name).getByRole("button", { name: "Mark seen" });

export const undoButton = (phone: Phone, name?: string) =>
  card(phone, name).getByRole("button", { name: "Undo", exact: true });

export const openAthlete = async (phone: Phone, name = "Athlete 01") => {
  await card(phone, name).getByRole("button").first().click();
  await phone.button("Log session").waitFor();
};

export const radio = ({ page }: Phone, name: string | RegExp) => page.getByRole("radio", { name });

export const checkbox = ({ page }: Phone, name: string) => page.getByRole("checkbox", { name });

export const dialogButton = ({ page }: Phone, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true });

/** A dialog whose card has changed stays busy for a moment, and a busy button ignores a press. */
export const freeDialogButton = (phone: Phone, name: string) =>
  dialogButton(phone, name).and(phone.page.locator(":not([aria-busy=true])"));

export const choose = async (phone: Phone, select: string, option: string) => {
  await phone.button(new RegExp(`^${select}:`)).click();
  await phone.page.getByRole("dialog").getByText(option, { exact: true }).click();
};

/** Settings, then one of its rows. */
export const openSetting = async (phone: Phone, row: string | RegExp) => {
  await phone.tab("Settings").click();
  await phone.button(row).click();
};

/** The roster, a member, then one of the choices for them. */
export const openMember = async (phone: Phone, name: string, choice: string) => {
  await openSetting(phone, "Roster");
  await phone.button(new RegExp(`^${name}`)).click();
  await dialogButton(phone, choice).click();
};
