import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Section } from "../../../components/Section";
import { Words } from "../../../components/AppText";
import { STORED_DATA } from "../../../constants/privacy";

export function Privacy(): ReactElement {
  return (
    <Page label="What is stored, where and for how long" title="Privacy">
      <Words>
        The gym runs its own server. There is no tracking, no advertising and no
        payment data.
      </Words>
      {STORED_DATA.map(({ what, detail, kept }) => (
        <Section key={what} label={what} footnote={kept}>
          <Words>{detail}</Words>
        </Section>
      ))}
    </Page>
  );
}
