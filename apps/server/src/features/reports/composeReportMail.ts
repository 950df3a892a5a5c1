import { PDF_MIME } from '@groundworks/domain/documents/files';
import { getReportFileName } from '@groundworks/domain/reports/getReportFileName';
import type { ReportSend } from '@groundworks/domain/reports/schemas';
import type { Mail } from '../../ports/Mailer';
import type { Report } from './queryReport';
import { formatPeriod } from './reportFormats';
import { reportLabels } from './reportLabels';

export function composeReportMail(send: ReportSend, report: Report, pdf: Buffer): Mail {
  const { company, project, sender } = report;
  const labels = reportLabels[report.language];
  const senderName = report.getUserName(sender.id);
  const paragraphs = [
    labels.greeting,
    labels.mailIntroduction,
    `${labels.project}: ${project.name}\n${labels.period}: ${formatPeriod(report)}`,
    `${labels.closing}\n${senderName}\n${company.name}`,
  ];
  return {
    messageId: `<${send.id}@reports.groundworks>`,
    to: send.recipient,
    replyTo: sender.email === null ? undefined : { name: senderName, address: sender.email },
    subject: `${labels.title}: ${project.name}, ${formatPeriod(report)}`,
    text: paragraphs.join('\n\n'),
    attachments: [{ filename: getReportFileName(project.name, report), contentType: PDF_MIME, content: pdf }],
  };
}
