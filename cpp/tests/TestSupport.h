#pragma once

#include <gtest/gtest.h>

#include <cstdlib>
#include <filesystem>
#include <fstream>
#include <iterator>
#include <string>

#include "../core/Bytes.h"
#include "../core/ServiceError.h"

namespace lamina {

inline Bytes toBytes(const std::string& text) { return {text.begin(), text.end()}; }

/// Returns the code that JavaScript would receive, or "none" when `action` does not throw.
template <typename Action>
std::string captureErrorCode(Action action) {
  try {
    action();
    return "none";
  } catch (const std::exception& exception) {
    const std::string message = formatException(exception);
    return message.substr(0, message.find(':'));
  }
}

class TemporaryDirectoryTest : public testing::Test {
 protected:
  TemporaryDirectoryTest() {
    std::string pathTemplate = testing::TempDir() + "lamina-XXXXXX";
    directory_ = mkdtemp(pathTemplate.data());
  }
  ~TemporaryDirectoryTest() override { std::filesystem::remove_all(directory_); }

  std::string getPath(const std::string& name) const { return directory_ / name; }

  std::string createFile(const std::string& name, const std::string& content) const {
    std::ofstream(getPath(name), std::ios::binary) << content;
    return getPath(name);
  }

  std::string readFile(const std::string& name) const {
    std::ifstream stream(getPath(name), std::ios::binary);
    return {std::istreambuf_iterator<char>(stream), {}};
  }

  ptrdiff_t countFiles() const {
    return std::distance(std::filesystem::directory_iterator(directory_), {});
  }

 private:
  std::filesystem::path directory_;
};

}  // namespace lamina
