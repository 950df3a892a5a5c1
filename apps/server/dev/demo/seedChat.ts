import { MINUTE_MS } from '@groundworks/domain/common/dates';
import { createConversation } from '../../src/features/chat/conversations';
import { updateMembership } from '../../src/features/chat/membership';
import { selectConversations, selectMessages } from '../../src/features/chat/queries';
import { sendMessage } from '../../src/features/chat/sendMessage';
import { updateProjectMembers } from '../../src/features/chat/updateProjectMembers';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoProjects, type DemoUser, demoUsers, getDemoId } from './demoRecords';
import { storeDemoPdf, storeDemoPhoto } from './storeDemoAttachment';

const DAY_MINUTES = 24 * 60;

const { karin, erik, omar, lina, jonas, lukasz, asa } = demoUsers;

interface DemoMessage {
  sender: DemoUser;
  ageMinutes: number;
  body: string;
  attachmentId?: string;
  readers?: DemoUser[];
}

async function sendDemoMessages(context: DemoContext, conversationId: string, messages: DemoMessage[]): Promise<void> {
  for (const { sender, ageMinutes, body, attachmentId = null, readers = [] } of messages) {
    const id = getDemoId(`message:${body}`);
    const input = { conversation_id: conversationId, body, attachment_id: attachmentId };
    const now = new Date(context.clock.getCurrentTime().getTime() - ageMinutes * MINUTE_MS);
    await writeAsUser(context, sender, (scope) => sendMessage({ ...scope, now }, id, input));
    for (const reader of [sender, ...readers]) {
      await writeAsUser(context, reader, (scope) =>
        updateMembership(scope, conversationId, { last_read_message_id: id }),
      );
    }
  }
}

async function startConversation(
  context: DemoContext,
  creator: DemoUser,
  others: DemoUser[],
  name = '',
): Promise<string> {
  const input = { name, user_ids: others.map((user) => user.id) };
  return (await writeAsUser(context, creator, (scope) => createConversation(scope, input))).id;
}

async function getProjectConversationId(context: DemoContext, project: { id: string }): Promise<string> {
  const conversation = await writeAsUser(context, karin, (scope) =>
    selectConversations(scope).where('project_id', '=', project.id).executeTakeFirstOrThrow(),
  );
  return conversation.id;
}

async function seedProjectMessages(context: DemoContext): Promise<void> {
  const photoId = await storeDemoPhoto(context, lukasz, 'chat-trench');
  const drawingId = await storeDemoPdf(context, karin, 'chat-drawing', 'VA-plan rev C.pdf');
  await sendDemoMessages(context, await getProjectConversationId(context, demoProjects.sewer), [
    { sender: karin, ageMinutes: DAY_MINUTES + 200, body: 'Ledningsanvisningen är klar. Handschakt vid elkabeln.' },
    { sender: erik, ageMinutes: DAY_MINUTES + 185, body: 'Vi ser markeringen, tack.' },
    { sender: lukasz, ageMinutes: DAY_MINUTES + 40, body: 'Rören ligger fram till brunn 4.', attachmentId: photoId },
    { sender: karin, ageMinutes: 30, body: 'Ny ritning. Schakten flyttas 2 m österut.', attachmentId: drawingId },
    { sender: erik, ageMinutes: 22, body: 'Uppfattat. Jag börjar i norra änden.', readers: [karin] },
    { sender: omar, ageMinutes: 11, body: 'Första lasset grus kommer om en halvtimme.' },
  ]);
  await sendDemoMessages(context, await getProjectConversationId(context, demoProjects.schoolYard), [
    { sender: karin, ageMinutes: 140, body: 'Inga transporter över gården under rasterna.', readers: [lina] },
    { sender: jonas, ageMinutes: 95, body: 'Okej. Bärlagret räcker till lunch, sedan behöver vi två lass till.' },
  ]);
}

async function seedOtherMessages(context: DemoContext): Promise<void> {
  await sendDemoMessages(context, await startConversation(context, karin, [erik]), [
    { sender: erik, ageMinutes: 70, body: 'Kan vi få hit planeringsskopan den här veckan?' },
    { sender: karin, ageMinutes: 52, body: 'Ja, Omar tar med den från gården i morgon.' },
  ]);
  await sendDemoMessages(context, await startConversation(context, omar, [erik]), [
    { sender: omar, ageMinutes: 3 * DAY_MINUTES + 15, body: 'Har du nyckeln till containern?' },
    { sender: erik, ageMinutes: 3 * DAY_MINUTES, body: 'Den hänger i boden.', readers: [omar] },
  ]);

  const groupId = await startConversation(context, lina, [erik, omar, jonas, lukasz, asa, karin], 'Hela gänget');
  await writeAsUser(context, erik, (scope) =>
    updateMembership(scope, groupId, { muted: true, last_read_message_id: null }),
  );
  await sendDemoMessages(context, groupId, [
    {
      sender: karin,
      ageMinutes: DAY_MINUTES + 90,
      body: 'Kraftigt regn väntas, se smhi.se. Ställ ut pumparna.',
      readers: [erik],
    },
    { sender: lina, ageMinutes: DAY_MINUTES, body: 'Jag bjuder på fika på fredag!' },
  ]);
}

/** Writes the messages once, because the demo's users may since have left these conversations. */
export async function seedChat(context: DemoContext): Promise<void> {
  const projectIds = Object.values(demoProjects).map((project) => project.id);
  const storedMessage = await writeAsUser(context, karin, async (scope) => {
    await updateProjectMembers(scope, projectIds);
    return selectMessages(scope).limit(1).executeTakeFirst();
  });
  if (storedMessage) return;

  await seedProjectMessages(context);
  await seedOtherMessages(context);
}
