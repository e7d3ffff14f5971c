cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

file(TO_CMAKE_PATH "${ONNXRUNTIME_DIR}" ONNXRUNTIME_DIR)
add_library(onnxruntime SHARED IMPORTED)
set_target_properties(onnxruntime PROPERTIES
  IMPORTED_LOCATION "${ONNXRUNTIME_DIR}/jni/${ANDROID_ABI}/libonnxruntime.so")
# Android Studio's sync runs CMake before Gradle extracts the archive. CMake would then reject the
# missing directory as a property of the imported target.
target_include_directories(${CMAKE_PROJECT_NAME} SYSTEM PRIVATE "${ONNXRUNTIME_DIR}/headers")

set(LAMINA_CPP_DIR "${CMAKE_CURRENT_SOURCE_DIR}/../../../../../cpp")
file(GLOB LAMINA_SOURCES CONFIGURE_DEPENDS
  "${LAMINA_CPP_DIR}/core/*.cpp"
  "${LAMINA_CPP_DIR}/bindings/*.cpp")

target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${LAMINA_SOURCES})
target_include_directories(${CMAKE_PROJECT_NAME} PRIVATE "${LAMINA_CPP_DIR}/bindings")
target_link_libraries(${CMAKE_PROJECT_NAME} onnxruntime z)
