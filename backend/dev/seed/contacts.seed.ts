import { insertContact } from "../../src/repositories/contacts.repository.ts"
import type { SeedContext } from "./seed-context.ts"

// Name, company, phone, email and notes.
const CONTACTS: [string, string, string, string?, string?][] = [
  [
    "Adv. Meera Ranade",
    "Ranade & Associates",
    "+919822031457",
    "meera@ranadelaw.example",
    "Shop lease renews in June.",
  ],
  ["Amol Jagtap", "Jagtap Gas Agency", "+919890142276"],
  [
    "Anita Fernandes",
    "Golden Crust Bakery",
    "+919823355190",
    "orders@goldencrust.example",
    "Bun and pav by 6:30 am. Order before 8 pm the day before.",
  ],
  [
    "Bhavesh Shah",
    "Shah Tea Traders",
    "+919825067412",
    "bhavesh@shahtea.example",
  ],
  [
    "CA Nikhil Apte",
    "Apte & Co.",
    "+912025537710",
    "nikhil@apteco.example",
    "Send GST bills by the 5th.",
  ],
  ["Dr. Farida Khan", "Deccan Family Clinic", "+919766208834"],
  ["Ganesh Pawar", "Pawar Electricals", "+917387551902"],
  ["Harpreet Singh", "CoolTech Refrigeration", "+918805713346"],
  ["Imran Shaikh", "Star Packaging", "+919921480563", "sales@starpack.example"],
  ["Kavita Iyer", "Model College canteen", "+919850926671"],
  ["Lakshmi Nair", "Malabar Spices", "+919447120985"],
  ["Prakash Gokhale", "", "+919422018830", "", "Landlord"],
  [
    "Rohan Mehta",
    "Pixel Print Studio",
    "+917020663418",
    "rohan@pixelprint.example",
  ],
  ["Sneha Patil", "Fresh Farm Vegetables", "+919657304129"],
  ["Vikram Joshi", "Sahyadri Events", "+919890775021"],
  ["संजय कदम", "कदम पाणी पुरवठा", "+919763482250"],
]

export async function seedContacts({
  database,
  cafeOwnerId,
  now,
}: SeedContext): Promise<void> {
  for (const [name, company, phone, email, notes] of CONTACTS) {
    const contact = { name, company, phone, email, notes }
    await insertContact(database, cafeOwnerId, contact, now)
  }
}
