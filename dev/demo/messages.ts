import { type Message, moderationRoutes, threadRoutes } from '@shoal/core/contract/messages';
import type { RunningServer } from '@shoal/server/server';
import { sql } from 'drizzle-orm';
import type { Actor, Cast } from './cast';

type ScriptedMessage = [sender: Actor, body: string];

export async function seedMessages(cast: Cast, { runtime: { db } }: RunningServer): Promise<void> {
  const { talent, recruiter, admin, otherAdmin } = cast;
  const [coworker, rigger, electrician, spammer, reporter] = cast.members.yard;
  if (!coworker || !rigger || !electrician || !spammer || !reporter)
    throw new Error('seedMessages requires at least 5 entries in cast.members.yard.');

  /** Each sender marks the earlier messages read, so only the trailing ones stay unread. Returns the last message. */
  async function seedThread(
    [initiator, recipient]: [Actor, Actor],
    endedHoursAgo: number,
    script: ScriptedMessage[],
  ): Promise<Message | undefined> {
    const { id: thread_id } = await initiator.call(threadRoutes.open, { user_id: recipient.id });
    let lastMessage: Message | undefined;
    for (const [sender, body] of script) {
      if (lastMessage) await sender.emitEvent('message:read', { thread_id, seq: lastMessage.seq });
      lastMessage = (await sender.emitEvent('message:send', { thread_id, body })).message;
    }
    // The API always uses the current time, so `sent_at` is backdated in SQL.
    await db.execute(sql`
      with moved as (
        update messages set sent_at = sent_at - make_interval(hours => ${endedHoursAgo}, mins => 4 * (${script.length} - seq))
        where thread_id = ${thread_id} returning sent_at),
      sides as (update thread_members set active_at = (select max(sent_at) from moved) where thread_id = ${thread_id})
      update threads set last_message_at = (select max(sent_at) from moved) where id = ${thread_id}`);
    return lastMessage;
  }

  await seedThread([admin, talent], 96, [
    [admin, 'Welcome to the yard, Inês. Your badge is waiting at gate 2.'],
    [talent, 'Got it, thank you. Do I log travel as an expense?'],
    [admin, 'Yes, under Travel. Add a photo of the receipt when it is over 25 euros.'],
    [talent, 'Will do.'],
  ]);
  await seedThread([coworker, talent], 27, [
    [coworker, 'Are you driving to the yard tomorrow? My car is at the garage.'],
    [talent, 'I am. I can pick you up at Trindade at ten to seven.'],
    [coworker, 'Perfect. Coffee is on me.'],
    [talent, 'Deal.'],
  ]);
  await seedThread([otherAdmin, talent], 5, [
    [
      otherAdmin,
      'Hello Inês. We need someone who can weld truss brackets for a stage in Lisboa. Would a weekend suit you?',
    ],
  ]);
  await seedThread([recruiter, talent], 0, [
    [recruiter, 'Hi Inês, the inspector passed every seam on the starboard section. Nice work.'],
    [talent, 'Good to hear! The overhead runs were the slow part.'],
    [recruiter, 'A second ferry comes into dry dock next month. Would you stay on for it?'],
    [
      talent,
      'Gladly, if it is day shifts. My Working at height card runs out soon, but I have booked the refresher.',
    ],
    [recruiter, 'Days only, and the same crew.'],
    [recruiter, 'Put the new card on your profile when you have it, and I will send the offer.'],
  ]);
  await seedThread([rigger, recruiter], 2, [
    [rigger, 'Hello Rui. Is there still room on the rigging crew?'],
    [rigger, 'I could start on Monday.'],
  ]);
  await seedThread([recruiter, electrician], 50, [
    [recruiter, 'Could you come in for a short trade test this week?'],
    [electrician, 'Thursday morning works. Should I bring my own tools?'],
    [recruiter, 'Only boots and gloves. Ask for me at gate 2.'],
  ]);
  await seedThread([admin, recruiter], 22, [
    [admin, 'How are we doing on welders for the second ferry?'],
    [recruiter, 'Three on the shortlist, and I am asking Inês to stay on.'],
  ]);

  const spamMessage = await seedThread([spammer, reporter], 8, [
    [spammer, 'I can get you a safety card without the course. 80 euros, cash, ready by Friday.'],
  ]);
  if (spamMessage)
    await reporter.call(moderationRoutes.report, {
      id: spamMessage.id,
      reason: 'This person is selling forged certificates.',
    });
}
