import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import pg from "pg";
import { onTestFinished } from "vitest";
import { scratchFolder } from "../../../testkit/process";

/** Set, the tests run on that PostgreSQL server, each in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function sqlitePlace() {
  const DATA_DIR = scratchFolder();
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  return { DATA_DIR };
}

/** The settings of an empty database, which goes when the test ends. */
export async function emptyPlace() {
  if (!POSTGRES_URL) return sqlitePlace();
  const url = new URL(POSTGRES_URL);
  const name = `gym_${randomUUID().replaceAll("-", "")}`;
  url.pathname = name;
  await onPostgres(`create database ${name}`);
  onTestFinished(() => onPostgres(`drop database ${name} with (force)`));
  return { ...sqlitePlace(), DATABASE_URL: url.href };
}
