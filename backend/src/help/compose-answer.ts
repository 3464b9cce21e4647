import { fillPlaceholders } from "../gateways/sms-gateway.ts"
import type { Queryable } from "../lib/database.ts"
import {
  countTaps,
  listTapSummaries,
} from "../repositories/insights.repository.ts"
import { listOwnerOrders } from "../repositories/orders.repository.ts"
import {
  addCalendarDays,
  INDIA_TIME_ZONE,
  toIndiaTime,
} from "../rules/india-time.ts"
import type { Language } from "../rules/languages.ts"
import { isOrderInProgress } from "../rules/orders.ts"
import { HELP_CONTENT, type ArticleId } from "./help-content.ts"

type AnswerContext = {
  database: Queryable
  ownerId: string
  language: Language
  now: Date
}

function formatCount(count: number): string {
  return count.toLocaleString("en-IN")
}

function getLastWeek(now: Date) {
  const { date } = toIndiaTime(now)
  return { from: addCalendarDays(date, -6), to: date }
}

async function describeTaps({
  database,
  ownerId,
  language,
  now,
}: AnswerContext) {
  const week = getLastWeek(now)
  const today = { from: week.to, to: week.to }
  return fillPlaceholders(HELP_CONTENT[language].answers.tapCounts, {
    todayCount: formatCount(await countTaps(database, ownerId, today)),
    weekCount: formatCount(await countTaps(database, ownerId, week)),
  })
}

async function describeBestCard({
  database,
  ownerId,
  language,
  now,
}: AnswerContext) {
  const { answers } = HELP_CONTENT[language]
  const [summary] = await listTapSummaries(database, {
    ownerIds: [ownerId],
    ...getLastWeek(now),
  })
  if (!summary) return answers.noRecentTaps
  return fillPlaceholders(answers.bestCard, {
    name: summary.topCardName,
    cardCount: formatCount(summary.topCardTotal),
    weekCount: formatCount(summary.total),
  })
}

/** Describes every order in progress, or else the latest one. */
async function describeOrders({ database, ownerId, language }: AnswerContext) {
  const { answers, orderAnswers } = HELP_CONTENT[language]
  const orders = await listOwnerOrders(database, ownerId)
  if (orders.length === 0) return answers.noOrders

  const dateFormat = new Intl.DateTimeFormat(`${language}-IN`, {
    dateStyle: "long",
    numberingSystem: "latn",
    timeZone: INDIA_TIME_ZONE,
  })
  const openOrders = orders.filter(({ status }) => isOrderInProgress(status))
  return (openOrders.length > 0 ? openOrders : orders.slice(0, 1))
    .map(({ number, status, updatedAt }) =>
      fillPlaceholders(orderAnswers[status], {
        number: String(number),
        date: dateFormat.format(new Date(updatedAt)),
      }),
    )
    .join("\n")
}

const OWNER_DATA_DESCRIBERS: Partial<
  Record<ArticleId, (context: AnswerContext) => Promise<string>>
> = {
  "taps-today": describeTaps,
  "best-card": describeBestCard,
  "order-status": describeOrders,
}

/** The article's body, after the owner's own figures where it has any. */
export async function composeAnswer(
  articleId: ArticleId,
  context: AnswerContext,
): Promise<string> {
  const { body } = HELP_CONTENT[context.language].articles[articleId]
  const figures = await OWNER_DATA_DESCRIBERS[articleId]?.(context)
  return figures ? `${figures}\n\n${body}` : body
}
