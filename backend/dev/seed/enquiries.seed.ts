import { addMinutes } from "date-fns/addMinutes"
import { subMinutes } from "date-fns/subMinutes"
import { insertEnquiry } from "../../src/repositories/customer-enquiries.repository.ts"
import {
  appendEnquiryReply,
  markEnquiryRead,
  setEnquiryState,
} from "../../src/repositories/enquiries.repository.ts"
import {
  createNotifications,
  markSubjectNotificationsRead,
} from "../../src/repositories/notifications.repository.ts"
import { findVisibleProfile } from "../../src/repositories/public-profiles.repository.ts"
import type { SeedContext } from "./seed-context.ts"

const MINUTES_PER_HOUR = 60
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR
const REPLY_DELAY_MINUTES = 25

// Oldest first.
const SAMPLE_ENQUIRIES = [
  {
    name: "Meera Iyer",
    phone: "+919876543222",
    message: "Can we book the upstairs room for a book club on Saturday?",
    ageMinutes: 12 * MINUTES_PER_DAY,
    reply: "Yes, it is yours from 4 to 6 pm.",
    isClosed: true,
  },
  {
    name: "Gurpreet Singh",
    phone: "+919876543221",
    message: "Do you sell your chai masala in packets?",
    ageMinutes: 9 * MINUTES_PER_DAY,
    reply: "We do. 100 g is ₹120 at the counter.",
    isClosed: true,
  },
  {
    name: "அருண் குமார்",
    phone: "+919876543220",
    message: "ஃபில்டர் காபி கிடைக்குமா?",
    ageMinutes: 6 * MINUTES_PER_DAY,
    reply: "Yes, filter coffee is ready from 7 am.",
  },
  {
    name: "Neha Joshi",
    phone: "+919876543219",
    message: "I think I left a blue umbrella at table 4 last evening.",
    ageMinutes: 4 * MINUTES_PER_DAY,
    reply: "Found it! It is at the billing counter.",
  },
  {
    name: "Dev Patel",
    phone: "+919876543218",
    message: "Thanks, see you at 6.",
    ageMinutes: 3 * MINUTES_PER_DAY,
    reply: "Your table for four is ready.",
    isClosed: true,
  },
  {
    name: "Farah Ansari",
    phone: "+919876543217",
    message: "Is there parking near the café?",
    ageMinutes: MINUTES_PER_DAY,
    reply:
      "Two-wheelers can park right outside. For cars, there is pay-and-park behind the college gate.",
  },
  {
    name: "Karthik S",
    phone: "+919876543215",
    message: "Do you have Jain options?",
    ageMinutes: 3 * MINUTES_PER_HOUR,
  },
  {
    name: "प्रिया देशमुख",
    phone: "+919876543216",
    message: "रविवारी सकाळी उघडे असता का?",
    ageMinutes: MINUTES_PER_HOUR,
  },
  {
    name: "Rohan Mehta",
    phone: "+919876543212",
    message:
      "Can you cater chai and snacks for 40 people at our office this Friday, around 4 pm? Please share the rate per head.",
    ageMinutes: 12,
  },
]

export async function seedEnquiries({
  database,
  cafeOwnerId: ownerId,
  now,
}: SeedContext): Promise<void> {
  const profile = await findVisibleProfile(database, "chai-katta")
  if (!profile) throw new Error("seedEnquiries requires the profile chai-katta")
  const profileName = profile.businessName

  for (const { ageMinutes, reply, isClosed, ...fields } of SAMPLE_ENQUIRIES) {
    const createdAt = subMinutes(now, ageMinutes)
    const { id } = await insertEnquiry(
      database,
      { ...fields, ownerId, profileId: profile.id, profileName },
      createdAt,
    )
    const data = { customerName: fields.name, profileName }
    await createNotifications(
      database,
      [{ ownerId, type: "new_enquiry", subjectId: id, data }],
      createdAt,
    )
    if (!reply) continue

    const at = addMinutes(createdAt, REPLY_DELAY_MINUTES)
    await markEnquiryRead(database, { ownerId, id }, at)
    await markSubjectNotificationsRead(database, ownerId, id, at)
    await appendEnquiryReply(database, { ownerId, id }, { text: reply, at })
    if (isClosed) await setEnquiryState(database, { ownerId, id }, "closed")
  }
}
