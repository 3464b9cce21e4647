import { screen } from "@testing-library/react-native"
import { renderWithProviders } from "@/test/render"
import { GroupedList } from "./grouped-list"
import { ListRow } from "./list-row"
import { ListSkeleton } from "./skeleton"

function renderList(names, props) {
  return renderWithProviders(
    <GroupedList
      data={names}
      keyExtractor={(name) => name}
      renderItem={(name) => <ListRow title={name} icon="card" />}
      {...props}
    />,
  )
}

describe("GroupedList", () => {
  it("renders only the rows near the viewport", async () => {
    await renderList(Array.from({ length: 5000 }, (_, index) => `Row ${index}`))

    expect((await screen.findAllByText(/^Row/)).length).toBeLessThan(50)
  })

  it("shows `empty` when there are no rows", async () => {
    await renderList([], { empty: <ListSkeleton /> })

    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen()
  })
})
