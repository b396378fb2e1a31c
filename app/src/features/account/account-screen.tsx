import { useUser } from "../../api/user";
import { Screen } from "../../ui/screen";
import { SiteLinks } from "../sign-in/site-links";
import { Profile } from "./profile";
import { EmployerLinks, SeekerLinks } from "./role-links";
import { Security } from "./security";
import { Settings } from "./settings";

export function AccountScreen() {
  const { role, setUp } = useUser();
  return (
    <Screen>
      <Profile />
      {setUp && role === "seeker" && <SeekerLinks />}
      {setUp && role === "employer" && <EmployerLinks />}
      <Settings />
      <Security />
      <SiteLinks />
    </Screen>
  );
}
