import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Section } from "../../../components/Section";
import { AppText } from "../../../components/AppText";
import { STORED_DATA } from "../../../constants/privacy";

export function Privacy(): ReactElement {
  return (
    <Page label="What is stored, where and for how long" title="Privacy">
      <AppText>
        The gym runs its own server. There is no tracking, no advertising and no
        payment data.
      </AppText>
      {STORED_DATA.map(({ what, detail, kept }) => (
        <Section key={what} label={what} footnote={kept}>
          <AppText>{detail}</AppText>
        </Section>
      ))}
    </Page>
  );
}
