import { can, emailAddress, newMember } from "@gym/contract";
import { findMemberByEmail } from "../repository/members";
import { issueGeneratedPassword } from "../security/passwords";
import { createAccount } from "../service/accounts/accounts";
import { resetPassword } from "../service/accounts/credentials";
import { reactivate } from "../service/accounts/deactivation";
import { checked, printCredentials, withStore } from "./shell";

export function addStaff(
  email: string | undefined,
  name: string | undefined,
): Promise<void> {
  const input = checked(newMember.extend({ email: emailAddress }), {
    email,
    fullName: name ?? email?.split("@")[0],
    role: "staff",
  });
  return withStore(async (store) => {
    const { password, passwordHash } = issueGeneratedPassword();
    await store.write(null, (tx) =>
      createAccount(tx, { ...input, passwordHash }),
    );
    printCredentials(input.email, password);
  });
}

/** Also reactivates, since an owner can be locked out that way too. */
export function resetStaff(typedEmail: string | undefined): Promise<void> {
  const email = checked(emailAddress, typedEmail);
  return withStore(async (store) => {
    const { password, passwordHash } = issueGeneratedPassword();
    await store.write(null, async (tx) => {
      const account = await findMemberByEmail(tx, email);
      if (!account || !can(account.role, "manageMembers"))
        throw new Error(
          `No staff account has the address ${email}. Make one with "staff add"`,
        );
      await reactivate(tx, account.id);
      await resetPassword(tx, account.id, passwordHash);
    });
    printCredentials(email, password);
  });
}
