import { buyPlus, countDecodedFrames, enterCall } from '../support/calls';
import { expect, test, type Person } from '../support/fixtures';
import { createRoom, joinRoom, openRoom } from '../support/rooms';

declare const peerConnections: RTCPeerConnection[];

/** Keeps each RTCPeerConnection of the page, for its statistics. */
async function observePeerConnections({ page }: Person): Promise<void> {
  await page.addInitScript(`
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) { super(configuration); peerConnections.push(this); }
    };`);
}

function listInboundStreams({ page }: Person): Promise<RTCInboundRtpStreamStats[]> {
  return page.evaluate(async () => {
    const openConnections = peerConnections.filter(({ connectionState }) => connectionState !== 'closed');
    const reports = await Promise.all(openConnections.map((connection) => connection.getStats()));
    return reports.flatMap((report) => [...report.values()]).filter(({ type }) => type === 'inbound-rtp');
  });
}

async function expectMedia(person: Person, expectedCounts: { audio: number; video: number }): Promise<void> {
  const countStreams = async () => {
    const streams = await listInboundStreams(person);
    return {
      audio: streams.filter(({ totalAudioEnergy = 0 }) => totalAudioEnergy > 0).length,
      video: streams.filter(({ framesDecoded = 0 }) => framesDecoded > 5).length,
    };
  };
  await expect.poll(countStreams, { timeout: 60_000 }).toEqual(expectedCounts);
}

async function countReceivedPackets(person: Person): Promise<number> {
  return (await listInboundStreams(person)).reduce(
    (sum, { packetsReceived = 0 }) => sum + packetsReceived,
    0,
  );
}

async function expectPacketsToFlow(person: Person): Promise<void> {
  const packetCount = await countReceivedPackets(person);
  await expect.poll(() => countReceivedPackets(person)).toBeGreaterThan(packetCount + 100);
}

async function gatherInRoom(createPerson, personCount: number) {
  const people: Person[] = [];
  for (let index = 0; index < personCount; index += 1) {
    people.push(await createPerson({ path: null, microphone: 'en', isMicrophoneLooped: true }));
  }
  await buyPlus(people[0]);
  const room = await createRoom(people[0], { displayName: 'Person 0', language: 'en' });
  for (const [index, person] of people.entries()) {
    if (index > 0) await joinRoom(person, room, `Person ${index}`, 'en');
    await observePeerConnections(person);
    await openRoom(person, room);
  }
  return { people, room };
}

test('three people exchange audio and decoded video', async ({ createPerson }) => {
  const { people } = await gatherInRoom(createPerson, 3);
  for (const person of people) await enterCall(person, 'videoMeeting');
  for (const person of people) {
    await expectMedia(person, { audio: 2, video: 2 });
    await expect
      .poll(async () => (await countDecodedFrames(person)).filter((count) => count > 0).length)
      .toBe(3);
  }
});

test('a kicked participant stops receiving even if their app ignores the kick', async ({ createPerson }) => {
  const { people, room } = await gatherInRoom(createPerson, 3);
  const [host, member, kickedMember] = people;
  for (const person of people) await enterCall(person, 'voiceCall');
  await expectMedia(kickedMember, { audio: 2, video: 0 });
  await kickedMember.page.evaluate(() => void (RTCPeerConnection.prototype.close = () => undefined));

  await host.api.delete(`/rooms/${room.id}/participants/${kickedMember.credentials.userId}`);
  await expect(kickedMember.page.getByText(kickedMember.t('errors.room_kicked'))).toBeVisible();
  await expectPacketsToFlow(member);
  const packetCount = await countReceivedPackets(kickedMember);
  await expectPacketsToFlow(member);

  // Statistics of a closed transport are dropped, so the count may also fall.
  expect(await countReceivedPackets(kickedMember)).toBeLessThanOrEqual(packetCount);
});

test('the person who is talking is marked', async ({ createPerson }) => {
  const { people } = await gatherInRoom(createPerson, 2);
  for (const person of people) await enterCall(person, 'voiceCall');
  const { page, t } = people[0];
  await expect(
    page.getByRole('group', { name: t('rooms.feed.speaking', { name: 'Person 1' }) }),
  ).toBeVisible();
});

test('someone who leaves and returns with video is seen by the person who stayed', async ({
  createPerson,
}) => {
  const { people } = await gatherInRoom(createPerson, 2);
  const [host, member] = people;
  for (const person of people) await enterCall(person, 'voiceCall');
  await expectMedia(host, { audio: 1, video: 0 });

  await member.page.getByRole('button', { name: member.t('calls.leave') }).click();
  await expect(host.page.getByRole('group', { name: /Person 1/ })).toBeHidden();
  await enterCall(member, 'videoMeeting');

  await expect.poll(async () => (await countDecodedFrames(host))[0]).toBeGreaterThan(5);
  await expectPacketsToFlow(host);
});
