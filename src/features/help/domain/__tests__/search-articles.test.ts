import { searchArticles } from "../search-articles";

const createArticle = (title, text) => ({
  title,
  summary: "",
  keywords: [],
  sections: [{ heading: "", text }],
});
const articles = [
  createArticle("Panorama", "A thin one shows the nerve"),
  createArticle("Trace the nerve", "Tap along it"),
];
const searchTitles = (query) => searchArticles(articles, query).map(({ title }) => title);

test("ranks a title match above a match in the text", () => {
  expect(searchTitles("NERVE")).toEqual(["Trace the nerve", "Panorama"]);
});

test("requires every word of the query", () => {
  expect(searchTitles(" nerve  thin ")).toEqual(["Panorama"]);
});
