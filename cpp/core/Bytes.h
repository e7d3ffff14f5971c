#pragma once

#include <cstdint>
#include <vector>

namespace lamina {

using Bytes = std::vector<uint8_t>;

}  // namespace lamina
