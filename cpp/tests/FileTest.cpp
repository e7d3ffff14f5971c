#include <fcntl.h>

#include "../core/FileReader.h"
#include "../core/FileWriter.h"
#include "TestSupport.h"

namespace lamina {

using FileReaderTest = TemporaryDirectoryTest;
using FileWriterTest = TemporaryDirectoryTest;

TEST_F(FileReaderTest, ReadsARange) {
  const FileReader reader(createFile("input", "0123456789"));

  EXPECT_EQ(reader.read(2, 3), toBytes("234"));
}

TEST_F(FileReaderTest, ClampsAHugeLengthToTheEndOfTheFile) {
  const FileReader reader(createFile("input", "0123456789"));

  EXPECT_EQ(reader.read(8, uint64_t{1} << 50), toBytes("89"));
}

TEST_F(FileReaderTest, ReturnsNothingPastTheEndOfTheFile) {
  const FileReader reader(createFile("input", "0123456789"));

  EXPECT_TRUE(reader.read(11, 4).empty());
}

TEST_F(FileReaderTest, ReturnsTheRemainderOfAFileThatWasTruncated) {
  const FileReader reader(createFile("input", "0123456789"));
  std::filesystem::resize_file(getPath("input"), 4);

  EXPECT_EQ(reader.read(2, 8), toBytes("23"));
}

TEST_F(FileReaderTest, ReportsAMissingFileAsNotFound) {
  EXPECT_EQ(captureErrorCode([&] { FileReader reader(getPath("missing")); }), "not-found");
}

TEST_F(FileReaderTest, ClosesAnAdoptedDescriptor) {
  const int descriptor = open(createFile("input", "abc").c_str(), O_RDONLY);

  EXPECT_EQ(FileReader(descriptor).getByteLength(), 3U);

  EXPECT_EQ(fcntl(descriptor, F_GETFD), -1);
}

TEST_F(FileReaderTest, ClosesADescriptorThatItRejects) {
  const int directoryDescriptor = open(getPath("").c_str(), O_RDONLY);

  EXPECT_EQ(captureErrorCode([&] { FileReader reader(directoryDescriptor); }), "failed");

  EXPECT_EQ(fcntl(directoryDescriptor, F_GETFD), -1);
}

TEST_F(FileWriterTest, KeepsTheOldContentUntilCommit) {
  FileWriter writer(createFile("state", "old"));

  writer.append(toBytes("new"));

  EXPECT_EQ(readFile("state"), "old");
}

TEST_F(FileWriterTest, ReplacesTheTargetOnCommit) {
  FileWriter writer(createFile("state", "old"));
  writer.append(toBytes("new "));
  writer.append(toBytes("content"));

  writer.commit();

  EXPECT_EQ(readFile("state"), "new content");
  EXPECT_EQ(countFiles(), 1);
}

TEST_F(FileWriterTest, LeavesNoFileWithoutCommit) {
  FileWriter(getPath("state")).append(toBytes("partial"));

  EXPECT_EQ(countFiles(), 0);
}

TEST_F(FileWriterTest, KeepsConcurrentWritersOfOneTargetApart) {
  FileWriter firstWriter(getPath("state"));
  FileWriter secondWriter(getPath("state"));
  firstWriter.append(toBytes("first"));
  secondWriter.append(toBytes("second"));

  firstWriter.commit();

  EXPECT_EQ(readFile("state"), "first");
}

TEST_F(FileWriterTest, DeletesTheTemporaryFileAfterAFailedCommit) {
  std::filesystem::create_directory(getPath("state"));

  EXPECT_EQ(captureErrorCode([&] { FileWriter(getPath("state")).commit(); }), "failed");

  EXPECT_EQ(countFiles(), 1);
}

TEST_F(FileWriterTest, ReportsAMissingParentAsNotFound) {
  EXPECT_EQ(captureErrorCode([&] { FileWriter writer(getPath("missing/state")); }), "not-found");
}

TEST(ServiceErrorTest, MapsEnospcToDiskFull) {
  EXPECT_EQ(captureErrorCode([] { throw ServiceError::fromErrno("write", ENOSPC); }), "disk-full");
}

TEST(ServiceErrorTest, MapsBadAllocToOutOfMemory) {
  EXPECT_EQ(captureErrorCode([] { throw std::bad_alloc(); }), "out-of-memory");
}

}  // namespace lamina
