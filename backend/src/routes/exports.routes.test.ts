import { parse } from "csv-parse/sync"
import ICAL from "ical.js"
import { beforeEach, describe, expect, it, onTestFinished } from "vitest"
import { createCard, tapCard } from "../test/cards.factories.ts"
import { createEnquiry, insertEnquiries } from "../test/enquiries.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const ZERO_WIDTH_SPACE = "\u200B"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

async function downloadCsv(name, { api } = owner) {
  const { text } = await api.get(`/exports/${name}.csv`).expect(200)
  return parse(text, { bom: true, columns: true })
}

function createContact(fields) {
  return owner.api
    .post("/contacts")
    .send({ name: "Sunil Deshpande", ...fields })
    .expect(201)
}

describe("CSV files", () => {
  it("start with a byte order mark, so that Excel reads UTF-8", async () => {
    const { text } = await owner.api.get("/exports/contacts.csv")

    expect(text).toMatch(/^\uFEFF"Name",.*\r\n$/)
  })

  it("are attachments of type text/csv", async () => {
    await owner.api
      .get("/exports/taps.csv")
      .expect("Content-Type", "text/csv; charset=utf-8")
      .expect("Content-Disposition", "attachment; filename=taps.csv")
  })

  it.each([
    "=1+1",
    "+91 98765",
    "-5 degrees",
    "@SUM(A1)",
    "＝1+1",
    "007",
    "1/2",
    "12E3",
    "₹500",
    "10:30 pm",
    "5 Jan",
    "TRUE",
  ])("keep %s as text with an invisible prefix", async (message) => {
    await createEnquiry(server, owner, { message })

    const [row] = await downloadCsv("enquiries")

    expect(row.Message).toBe(ZERO_WIDTH_SPACE + message)
  })

  it.each([
    "रविवारी उघडे असता का?",
    'Rao, "Sons"; Co\nPune',
    "2 + 2 = 4",
    "40 people",
  ])("keep %j unchanged", async (message) => {
    await createEnquiry(server, owner, { message })

    const [row] = await downloadCsv("enquiries")

    expect(row.Message).toBe(message)
  })

  it.each(["taps", "enquiries", "contacts"])(
    "omit another owner's %s",
    async (name) => {
      await tapCard(server, await createCard(server, owner))
      await createEnquiry(server, owner)
      await createContact({})

      expect(await downloadCsv(name, await server.signInOwner())).toEqual([])
    },
  )
})

describe("GET /exports/taps.csv", () => {
  it("has a row for each tap, with its time in IST", async () => {
    const card = await createCard(server, owner)
    server.clock.setTime("2027-01-10T18:30:05Z")
    await tapCard(server, card, "n")

    expect(await downloadCsv("taps")).toEqual([
      {
        "Time (IST)": "2027-01-11 00:00:05",
        Card: "Front door",
        Source: "nfc",
        Destination: "website",
        Device: "android",
      },
    ])
  })

  it("names a released card as its previous owner did", async () => {
    const card = await createCard(server, owner)
    await tapCard(server, card)
    await owner.api.post(`/cards/${card.id}/release`)
    await createCard(server, await server.signInOwner(), {
      code: card.code,
      name: "Salon",
    })

    expect(await downloadCsv("taps")).toMatchObject([{ Card: "Front door" }])
  })

  it("includes every tap when equal times span several batches", async () => {
    const card = await createCard(server, owner)
    await server.pool.query(
      `INSERT INTO tap_events (card_id, owner_id, at, source, dest_type_at_tap, user_agent_class)
       SELECT $1, $2, now(), 'qr', 'menu', 'ios' FROM generate_series(1, 2500)`,
      [card.id, owner.id],
    )

    expect(await downloadCsv("taps")).toHaveLength(2500)
  })
})

describe("GET /exports/enquiries.csv", () => {
  it("has the enquiry with its replies", async () => {
    server.clock.setTime("2027-01-11T06:00:00Z")
    const { id } = await createEnquiry(server, owner)
    await owner.api.post(`/enquiries/${id}/replies`).send({ text: "Yes" })

    expect(await downloadCsv("enquiries")).toEqual([
      {
        "Received (IST)": "2027-01-11 11:30:00",
        Name: "Rohan Mehta",
        Phone: "98765 43212",
        Message: "Do you cater for 40 people?",
        Profile: "Chai Katta",
        State: "replied",
        Replies: "Yes",
      },
    ])
  })

  it("includes every enquiry across batches", async () => {
    await insertEnquiries(server, owner, 1500)

    expect(await downloadCsv("enquiries")).toHaveLength(1500)
  })
})

it("aborts the response when a query fails after the first chunk", async () => {
  await server.pool.query("ALTER TABLE contacts RENAME notes TO renamed_notes")
  onTestFinished(() =>
    server.pool.query("ALTER TABLE contacts RENAME renamed_notes TO notes"),
  )

  await expect(owner.api.get("/exports/contacts.csv")).rejects.toMatchObject({
    code: "ECONNRESET",
  })
})

describe("contact exports", () => {
  it("list contacts by name in any letter case", async () => {
    await createContact({ name: "Zoya" })
    await createContact({ name: "amit" })

    expect(await downloadCsv("contacts")).toMatchObject([
      { Name: "amit" },
      { Name: "Zoya" },
    ])
  })

  it("show a landline number as it is dialled", async () => {
    await createContact({ phone: "+91 20 2553 1234" })

    expect(await downloadCsv("contacts")).toMatchObject([
      { Phone: "020 2553 1234" },
    ])
  })

  it("round-trip through an independent vCard parser", async () => {
    await createContact({
      name: "Rao, Sons",
      phone: "98220 12345",
      notes: "दूध\nदही",
    })
    await createContact({ name: "Zoya" })

    const { text } = await owner.api
      .get("/exports/contacts.vcf")
      .expect("Content-Type", /^text\/vcard/)

    const fields = ICAL.parse(text).map((card) =>
      ["fn", "tel", "note"].map((name) =>
        new ICAL.Component(card).getFirstPropertyValue(name),
      ),
    )
    expect(fields).toEqual([
      ["Rao, Sons", "+919822012345", "दूध\nदही"],
      ["Zoya", null, null],
    ])
  })
})
