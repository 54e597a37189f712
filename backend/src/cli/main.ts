#!/usr/bin/env node
import { join } from "node:path";
import { storePlatform } from "@gym/contract";
import { Command, Option } from "commander";
import { VERSION } from "../config/environment";
import { backUp } from "./backups";
import { listCrashReports } from "./diagnostics";
import { release } from "./release";
import { restore } from "./restore";
import { addStaff, resetStaff } from "./staff";

// The build puts these beside this file.
const webDir = join(import.meta.dirname, "web");
const backupScript = join(import.meta.dirname, "backupWorker.mjs");

// Loading the HTTP server takes longer than most other commands run.
const serving = () => import("./serving");

const program = new Command("gym-booking")
  .description("Class booking for the members of one gym")
  .version(VERSION);

program
  .command("serve")
  .description("serve the API and the web app")
  .action(async () => (await serving()).serve(webDir, backupScript));

program
  .command("demo")
  .description("serve a sample gym from memory")
  .option("--empty", "leave only the staff account", false)
  .action(async (options: { empty: boolean }) =>
    (await serving()).serveDemo(webDir, options.empty),
  );

const staff = program.command("staff").description("rescue access to the gym");
staff
  .command("add [email]")
  .description("make a staff account and print its temporary password")
  .option("--email <address>", "the same as the argument")
  .option("--name <name>", "the person's full name")
  .action(
    (email: string | undefined, options: { email?: string; name?: string }) =>
      addStaff(email ?? options.email, options.name),
  );
staff
  .command("reset [email]")
  .description("give a staff account a new temporary password")
  .option("--email <address>", "the same as the argument")
  .action((email: string | undefined, options: { email?: string }) =>
    resetStaff(email ?? options.email),
  );

program
  .command("release")
  .description("announce a version of the phone app")
  .addOption(
    new Option("--platform <name>")
      .choices(storePlatform.options)
      .makeOptionMandatory(),
  )
  .requiredOption("--latest <version>", "the version now in the store")
  .option("--minimum <version>", "block versions older than this")
  .option("--required-from <date>", "the day on which that minimum starts")
  .option("--store-url <address>", "the app's page in the store")
  .option("--note <lines...>", "what is new, up to five lines")
  .action(release);

program
  .command("backup [file]")
  .description("write a backup and check it, by default in the backups folder")
  .action(backUp);

program
  .command("restore <file>")
  .description("check a backup, load it, and sign everyone out")
  .option("--force", "replace a gym that is already there", false)
  .action((file: string, options: { force: boolean }) =>
    restore(file, options.force, backupScript),
  );

program
  .command("diagnostics")
  .description("list the latest crash reports")
  .action(listCrashReports);

program
  .parseAsync()
  .catch((error: Error) => program.error(`gym-booking: ${error.message}`));
