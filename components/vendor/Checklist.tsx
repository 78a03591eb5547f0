import { Row, RowGroup, Icon } from "@/components/ui";
import { PROFILE_PARTS, type ProfilePart } from "@/domain/completeness";
import type { OwnProfile } from "@/domain/wire/vendors";
import { SECTIONS } from "./sections";

interface Props {
  profile: OwnProfile;
  onOpen: (part: ProfilePart) => void;
}

/** Every part of the profile: ticked off while any is missing, and a plain menu after that. */
export function Checklist({ profile, onOpen }: Props) {
  return (
    <RowGroup>
      {PROFILE_PARTS.map((part) => {
        const { title, icon, task, summary } = SECTIONS[part];
        const missing = profile.missing.includes(part);
        const tick = (
          <Icon
            name={missing ? "circle" : "check-circle"}
            size={22}
            color={missing ? "muted" : "success"}
          />
        );
        return (
          <Row
            key={part}
            {...(profile.complete ? { icon } : { leading: tick })}
            title={title}
            subtitle={missing ? task : summary(profile)}
            value={missing ? "To do" : undefined}
            onPress={() => onOpen(part)}
          />
        );
      })}
    </RowGroup>
  );
}
