import { FORMS } from "@/components/vendor/forms";
import { WithOwnProfile } from "@/components/vendor/WithOwnProfile";
import { PROFILE_PARTS } from "@/domain/completeness";
import type { ScreenProps } from "@/types/routes";

export function EditProfile({ navigation, route }: ScreenProps<"EditProfile">) {
  const Form = FORMS[PROFILE_PARTS.find((part) => part === route.params.section) ?? "type"];
  return (
    <WithOwnProfile>
      {(profile) => <Form profile={profile} flow={{ onDone: () => navigation.goBack() }} />}
    </WithOwnProfile>
  );
}
