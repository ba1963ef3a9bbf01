// Runs inside the network namespace of decodeWithFldigi. Turns each N.raw into N.txt.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runTool } from '../../tools/runTool';

const SERVER_URL = 'http://127.0.0.1:7362/RPC2';
const TIMEOUT_MS = 60_000;
/** The server answers before the modem has been initialized. */
const STARTUP_DELAY_MS = 3_000;
/** Modem changes and decoded text pass through the GUI thread. */
const GUI_DELAY_MS = 500;

/** AUDIOIO 2 is PulseAudio, and RTTYBAUD 1 is 45.45. */
const SETTINGS = {
  AUDIOIO: 2,
  MYCALL: 'N0CALL',
  CHECK_FOR_UPDATES: 0,
  PSKREP_AUTOSTART: 0,
  STARTATSWEETSPOT: 0,
  PSKBROWSER_ON: 0,
  REPORTWHENVISIBLE: 1,
  RTTYBAUD: 1,
  CWSPEED: 20,
};

interface Job {
  mode: string;
  frequencyHz: number;
}

async function callMethod(name: string, valueXml?: string): Promise<string> {
  const parameter = valueXml ? `<param><value>${valueXml}</value></param>` : '';
  const body = `<?xml version="1.0"?><methodCall><methodName>${name}</methodName><params>${parameter}</params></methodCall>`;
  return (await fetch(SERVER_URL, { method: 'POST', body })).text();
}

async function waitUntil(isDone: () => Promise<unknown> | boolean): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) throw new Error(`Still false after ${TIMEOUT_MS} ms: ${isDone}`);
    await sleep(100);
  }
}

async function selectModem(mode: string): Promise<void> {
  await callMethod('modem.set_by_name', mode);
  await waitUntil(async () => (await callMethod('modem.get_name')).includes(`>${mode}<`));
}

async function decodeJob({ mode, frequencyHz }: Job, index: number): Promise<void> {
  // A change of modem resets its state.
  await selectModem('BPSK125');
  await selectModem(mode);
  await sleep(GUI_DELAY_MS);
  await callMethod('main.set_squelch', '<boolean>0</boolean>');
  await callMethod('main.set_afc', '<boolean>1</boolean>');
  await callMethod('modem.set_carrier', `<int>${frequencyHz}</int>`);
  await callMethod('rx.get_data');
  renameSync(`${index}.raw`, 'rx.raw');
  await waitUntil(() => !existsSync('rx.raw'));
  await sleep(GUI_DELAY_MS);
  const [, base64 = ''] = /<base64>([^<]*)</.exec(await callMethod('rx.get_data')) ?? [];
  writeFileSync(`${index}.txt`, Buffer.from(base64, 'base64'));
}

runTool(async () => {
  const [directory, jobsJson] = process.argv.slice(2);
  const jobs: Job[] = JSON.parse(jobsJson);
  process.chdir(directory);
  const elements = Object.entries(SETTINGS).map(([name, value]) => `<${name}>${value}</${name}>\n`);
  writeFileSync('fldigi_def.xml', `<FLDIGI_DEFS>\n${elements.join('')}</FLDIGI_DEFS>\n`);
  const fldigi = spawn('fldigi', ['--home-dir', directory, '--config-dir', directory, '-i'], {
    env: { ...process.env, HOME: directory, LD_PRELOAD: resolve('fileAudio.so') },
    stdio: 'ignore',
  });
  const exit = once(fldigi, 'exit');
  try {
    await waitUntil(() => callMethod('fldigi.version').catch(() => false));
    await sleep(STARTUP_DELAY_MS);
    for (const [index, job] of jobs.entries()) await decodeJob(job, index);
  } finally {
    fldigi.kill('SIGKILL');
    await exit;
  }
});
