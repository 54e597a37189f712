export { SecureAccount as PasswordExpired } from "./SecureAccount";
