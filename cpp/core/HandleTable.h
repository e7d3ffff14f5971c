#pragma once

#include <memory>
#include <mutex>
#include <string>
#include <unordered_map>

#include "ServiceError.h"

namespace lamina {

/// Maps the integers that JavaScript holds to native objects. Thread-safe; never reuses a handle.
template <typename Value>
class HandleTable {
 public:
  int add(std::shared_ptr<Value> value) {
    const std::lock_guard lock(mutex_);
    values_.emplace(nextHandle_, std::move(value));
    return nextHandle_++;
  }

  std::shared_ptr<Value> get(int handle) {
    const std::lock_guard lock(mutex_);
    const auto entry = values_.find(handle);
    if (entry != values_.end()) return entry->second;
    throw ServiceError(ErrorCode::Failed, "handle " + std::to_string(handle) + " is not open");
  }

  /// Returns the removed value, or null when `handle` is not open.
  std::shared_ptr<Value> remove(int handle) {
    const std::lock_guard lock(mutex_);
    auto node = values_.extract(handle);
    return node ? std::move(node.mapped()) : nullptr;
  }

 private:
  std::mutex mutex_;
  std::unordered_map<int, std::shared_ptr<Value>> values_;
  int nextHandle_ = 1;
};

}  // namespace lamina
