#include "../core/HandleTable.h"
#include "../core/WorkerPool.h"
#include "TestSupport.h"

namespace lamina {

TEST(WorkerPoolTest, RunsAllTasksInOrderOnOneThread) {
  std::vector<int> taskIndices;

  {
    WorkerPool pool(1);
    for (int index = 0; index < 4; index++) {
      pool.enqueue([&taskIndices, index] { taskIndices.push_back(index); });
    }
  }

  EXPECT_EQ(taskIndices, (std::vector{0, 1, 2, 3}));
}

TEST(WorkerPoolTest, RunsTasksOffTheCallingThread) {
  std::thread::id taskThreadId = std::this_thread::get_id();

  WorkerPool(2).enqueue([&] { taskThreadId = std::this_thread::get_id(); });

  EXPECT_NE(taskThreadId, std::this_thread::get_id());
}

TEST(HandleTableTest, ReturnsTheValueOfAHandle) {
  HandleTable<int> table;
  const int handle = table.add(std::make_shared<int>(10));
  table.add(std::make_shared<int>(20));

  EXPECT_EQ(*table.get(handle), 10);
}

TEST(HandleTableTest, NeverReusesARemovedHandle) {
  HandleTable<int> table;
  const int handle = table.add(std::make_shared<int>(10));

  table.remove(handle);
  table.add(std::make_shared<int>(20));

  EXPECT_EQ(captureErrorCode([&] { table.get(handle); }), "failed");
}

}  // namespace lamina
