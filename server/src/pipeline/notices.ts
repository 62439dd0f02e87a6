import { isNotifiedOfMove, type Stage } from '@shoal/core/rules/stages';
import type { NoticeFor, NoticeText } from '../notices/notify';
import type { Card } from './queries';

function toTalent(card: Card, text: Omit<NoticeText, 'topic' | 'link'>): NoticeFor[] {
  return card.has_account ? [{ user_id: card.talent_id, topic: 'jobs', link: '/applications', ...text }] : [];
}

export function buildStageNotices(card: Card, stage: Stage): NoticeFor[] {
  if (!isNotifiedOfMove(card, stage)) return [];
  const { title, company_name } = card.job;
  if (stage === 'offered') {
    return toTalent(card, {
      title: `You have an offer: ${title}`,
      body: `${company_name} would like to hire you. Let them know your answer.`,
      needs_action: true,
    });
  }
  return toTalent(card, {
    title: `Not selected: ${title}`,
    body: `${company_name} has not selected you for this job.`,
  });
}

export function undoneHireNotices(card: Card): NoticeFor[] {
  return toTalent(card, {
    title: `Your hire was cancelled: ${card.job.title}`,
    body: `${card.job.company_name} has removed this assignment. Ask them before you go to work.`,
    needs_action: true,
  });
}
