#include "../core/Codecs.h"

#include "TestSupport.h"

namespace lamina {

/// "abcabcabcabc", compressed by Python's zlib with wbits=-15.
const Bytes kDeflatedText = {0x4b, 0x4c, 0x4a, 0x4e, 0x84, 0x21, 0x00};

TEST(InflaterTest, InflatesARawStream) {
  EXPECT_EQ(Inflater().inflate(kDeflatedText, 100), toBytes("abcabcabcabc"));
}

TEST(InflaterTest, ContinuesAfterAFullResultWithEmptyInput) {
  Inflater inflater;

  EXPECT_EQ(inflater.inflate(kDeflatedText, 5), toBytes("abcab"));
  EXPECT_EQ(inflater.inflate({}, 5), toBytes("cabca"));
  EXPECT_EQ(inflater.inflate({}, 5), toBytes("bc"));
}

TEST(InflaterTest, QueuesNewInputBehindUnconsumedInput) {
  Inflater inflater;
  const auto splitPoint = kDeflatedText.begin() + 5;

  EXPECT_EQ(inflater.inflate({kDeflatedText.begin(), splitPoint}, 1), toBytes("a"));
  EXPECT_EQ(inflater.inflate({splitPoint, kDeflatedText.end()}, 100), toBytes("bcabcabcabc"));
}

TEST(InflaterTest, ReturnsNothingBeforeAnyInput) {
  EXPECT_TRUE(Inflater().inflate({}, 100).empty());
}

TEST(InflaterTest, IgnoresBytesAfterTheEndOfTheStream) {
  Inflater inflater;
  inflater.inflate(kDeflatedText, 100);

  EXPECT_TRUE(inflater.inflate({0xff, 0xff}, 100).empty());
}

TEST(InflaterTest, ReportsAReservedBlockTypeAsInvalidData) {
  EXPECT_EQ(captureErrorCode([] { Inflater().inflate({0x07}, 100); }), "invalid-data");
}

TEST(DeflateTest, CompressesToAStreamThatInflatesToTheInput) {
  const Bytes input(100000, 7);

  const Bytes deflated = deflateBytes(input, DeflateFormat::Raw);

  EXPECT_LT(deflated.size(), 1000U);
  EXPECT_EQ(Inflater().inflate(deflated, input.size() + 1), input);
}

TEST(DeflateTest, EncodesEmptyInputAsOneFinalBlock) {
  EXPECT_EQ(deflateBytes({}, DeflateFormat::Raw), (Bytes{0x03, 0x00}));
}

TEST(DeflateTest, AddsTheZlibHeaderAndChecksum) {
  // Python's zlib.compress(b"abc").
  const Bytes expected = {0x78, 0x9c, 0x4b, 0x4c, 0x4a, 0x06, 0x00, 0x02, 0x4d, 0x01, 0x27};

  EXPECT_EQ(deflateBytes(toBytes("abc"), DeflateFormat::Zlib), expected);
}

TEST(Crc32Test, MatchesTheStandardCheckValueAcrossCalls) {
  EXPECT_EQ(computeCrc32(toBytes("6789"), computeCrc32(toBytes("12345"), 0)), 0xcbf43926U);
}

TEST(Crc32Test, KeepsThePreviousValueForEmptyInput) { EXPECT_EQ(computeCrc32({}, 1234), 1234U); }

}  // namespace lamina
