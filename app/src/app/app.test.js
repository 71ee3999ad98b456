import { codeIn } from "../../../server/testing/remote";
import { phone } from "../../testing/phone";
import { press, see, showApp, type } from "../../testing/screens";
import { setUpWorld } from "../../testing/world";

const world = setUpWorld();

test("a new user signs in, finishes Setup and is safe", async () => {
  showApp();
  await type("welcome-email", " Ｎew＠Example。com ");
  await press("welcome-send");
  await see("code-screen", "new@example.com");
  await type("code-input", codeIn((await world.mailTo("new@example.com"))[0]));
  await press("code-submit");
  await type("profile-name", "Mei");
  await press("setup-next");
  await type("contact-name", "Ann");
  await type("contact-email", "ann@example.com");
  await press("setup-next");
  await press("setup-allow");
  await see("setup-finish", "Check in and start");
  await press("setup-finish");

  await see("home-state", "Safe");
  await see("home-energy-total", "10");
  await see("home-coverage", "Ask Ann to confirm");
  expect(phone.lastHaptic).toBe("success");
});
