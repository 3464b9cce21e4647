import { beforeEach, describe, expect, it } from "vitest"
import { createCard } from "../test/cards.factories.ts"
import { createEnquiry, listItems } from "../test/enquiries.factories.ts"
import {
  createOrder,
  listNotifications,
  runOperator,
  setMembership,
} from "../test/operator.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner({ phone: "+919876543210" })
})

describe("show-owner", () => {
  it("lists the cards and orders of the owner with that number", async () => {
    await createCard(server, owner)
    await createOrder(server, owner)

    const { stdout } = await runOperator(server, ["show-owner", "98765 43210"])

    expect(stdout).toMatch(/Cards \(1\)\n.*Front door/)
    expect(stdout).toMatch(/Orders \(1\)\n.*2 nfc_card/)
  })

  it("lists the cards that are reserved for the owner", async () => {
    const batch = ["--kind", "QR standee", "--count", 2]
    await runOperator(server, [
      "issue-cards",
      ...batch,
      "--reserve",
      owner.phone,
    ])

    const { stdout } = await runOperator(server, ["show-owner", owner.id])

    expect(stdout).toMatch(/Reserved cards \(2\)\n.*qr_standee/)
  })

  it("finds an owner by email address in any letter case", async () => {
    const { email } = (await owner.api.get("/me")).body

    const { stdout } = await runOperator(server, [
      "show-owner",
      email.toUpperCase(),
    ])

    expect(stdout).toContain(owner.id)
  })

  it("asks for an id when two owners share the number", async () => {
    const secondOwner = await server.signInOwner({ phone: owner.phone })

    const { stderr } = await runOperator(server, ["show-owner", owner.phone])

    expect(stderr).toContain("2 owners match")
    expect(stderr).toContain(secondOwner.id)
  })

  it("says when no owner matches", async () => {
    const { stderr } = await runOperator(server, ["show-owner", "9123456789"])

    expect(stderr).toBe('error: no owner matches "9123456789"')
  })
})

describe("set-membership", () => {
  it("replaces the end date with the end of the given IST day", async () => {
    await setMembership(server, owner, "2030-01-01")

    await setMembership(server, owner, "2031-08-14")

    expect((await owner.api.get("/membership")).body).toMatchObject({
      plan: "Business",
      endsAt: "2031-08-14T18:29:59.000Z",
    })
  })

  it("notifies the owner", async () => {
    await setMembership(server, owner, "2031-08-14")

    expect(await listNotifications(owner)).toMatchObject([
      { type: "membership_updated" },
    ])
  })

  it.each(["14/08/2031", "2031-02-30"])("refuses the date %s", async (date) => {
    const { stderr } = await setMembership(server, owner, date)

    expect(stderr).toContain("Expected a date such as")
  })
})

describe("delete-enquiries", () => {
  const CUSTOMER = { name: "Sana", phone: "91234 56789" }

  const deleteEnquiries = () =>
    runOperator(server, [
      "delete-enquiries",
      owner.id,
      "--from",
      CUSTOMER.phone,
    ])

  it("deletes only that customer's enquiries", async () => {
    await createEnquiry(server, owner, CUSTOMER)
    const { id } = await createEnquiry(server, owner)

    await deleteEnquiries()

    expect(await listItems(owner, "/enquiries")).toMatchObject([{ id }])
  })

  it("deletes the notifications that name the customer", async () => {
    await createEnquiry(server, owner, CUSTOMER)

    await deleteEnquiries()

    expect(await listNotifications(owner)).toEqual([])
  })

  it("does not reach that customer's enquiries to another owner", async () => {
    await createEnquiry(server, await server.signInOwner(), CUSTOMER)

    const { stderr } = await deleteEnquiries()

    expect(stderr).toBe("error: the owner has no enquiry from +919123456789")
  })
})

describe("delete-account", () => {
  it("changes nothing without --confirm", async () => {
    await runOperator(server, ["delete-account", owner.phone])

    await owner.api.get("/cards").expect(200)
  })

  it("closes the account with --confirm", async () => {
    await runOperator(server, ["delete-account", owner.phone, "--confirm"])

    await owner.api.get("/cards").expect(401)
  })
})
