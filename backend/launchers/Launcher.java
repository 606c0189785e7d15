import java.io.ByteArrayOutputStream;
import java.io.IOException;
import java.io.OutputStream;
import java.lang.reflect.InvocationTargetException;
import java.lang.reflect.Method;
import java.lang.reflect.Modifier;
import java.net.URI;
import java.nio.charset.StandardCharsets;
import java.util.Arrays;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import javax.tools.FileObject;
import javax.tools.ForwardingJavaFileManager;
import javax.tools.JavaCompiler;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.JavaFileObject.Kind;
import javax.tools.SimpleJavaFileObject;
import javax.tools.ToolProvider;

/** Compiles and runs one program inside the sandbox. startSandbox.ts describes the protocol. */
public class Launcher {
  private static final int WARM_UP_COUNT = 8;
  private static final String WARM_UP_SOURCE =
      """
      import java.util.*;
      public class WarmUp {
        public static void main(String[] args) {
          List<Integer> numbers = new ArrayList<>();
          for (int index = 0; index < args.length; index++) numbers.add(index);
          numbers.forEach(number -> System.out.println("Number " + number));
        }
      }
      """;

  private static final List<String> COMPILER_OPTIONS = List.of("-proc:none", "-g");
  private static final JavaCompiler COMPILER = ToolProvider.getSystemJavaCompiler();
  private static final JavaFileManager PLATFORM_FILES =
      COMPILER.getStandardFileManager(null, null, StandardCharsets.UTF_8);

  /** Released to print an error, because a program's static fields can hold the rest of the heap. */
  private static byte[] reservedMemory = new byte[2_000_000];

  public static void main(String[] args) throws Exception {
    for (int index = 0; index < WARM_UP_COUNT; index++) {
      runSource(WARM_UP_SOURCE);
    }
    System.gc();
    System.out.println();
    runSource(readSource());
    System.out.flush();
  }

  private static String readSource() throws IOException {
    StringBuilder header = new StringBuilder();
    for (int digit = System.in.read(); Character.isDigit(digit); digit = System.in.read()) {
      header.append((char) digit);
    }
    byte[] bytes = System.in.readNBytes(Integer.parseInt(header.toString()));
    return new String(bytes, StandardCharsets.UTF_8);
  }

  private static void runSource(String source) throws ReflectiveOperationException {
    Map<String, ByteArrayOutputStream> classFiles = new LinkedHashMap<>();
    if (!compileSource(source, classFiles)) {
      return;
    }
    Method mainMethod = findMainMethod(classFiles);
    if (mainMethod == null) {
      System.err.println("Error: no class has a method public static void main(String[] args)");
      return;
    }
    try {
      mainMethod.setAccessible(true);
      mainMethod.invoke(null, (Object) new String[0]);
    } catch (InvocationTargetException | ExceptionInInitializerError | OutOfMemoryError error) {
      reservedMemory = null;
      // With a full heap, reflection cannot allocate the exception that wraps the program's.
      printError(error instanceof OutOfMemoryError ? error : error.getCause(), classFiles.keySet());
    }
  }

  /** Adds the compiled classes to classFiles by name, and prints errors to standard error. */
  private static boolean compileSource(
      String source, Map<String, ByteArrayOutputStream> classFiles) {
    JavaFileObject sourceFile =
        new SimpleJavaFileObject(URI.create("Main.java"), Kind.SOURCE) {
          @Override
          public CharSequence getCharContent(boolean ignoreEncodingErrors) {
            return source;
          }

          /** A learner has no file name, so the public class can have any name. */
          @Override
          public boolean isNameCompatible(String simpleName, Kind kind) {
            return !simpleName.equals("module-info") && !simpleName.equals("package-info");
          }
        };
    JavaFileManager fileManager =
        new ForwardingJavaFileManager<>(PLATFORM_FILES) {
          @Override
          public JavaFileObject getJavaFileForOutput(
              Location location, String className, Kind kind, FileObject sibling) {
            return new SimpleJavaFileObject(URI.create("Output.class"), kind) {
              @Override
              public OutputStream openOutputStream() {
                return classFiles.computeIfAbsent(className, name -> new ByteArrayOutputStream());
              }
            };
          }
        };
    return COMPILER
        .getTask(null, fileManager, null, COMPILER_OPTIONS, null, List.of(sourceFile))
        .call();
  }

  /** Prefers the method of a public class. Returns null when no class has one. */
  private static Method findMainMethod(Map<String, ByteArrayOutputStream> classFiles)
      throws ClassNotFoundException {
    ClassLoader loader =
        new ClassLoader() {
          @Override
          protected Class<?> findClass(String name) throws ClassNotFoundException {
            if (!classFiles.containsKey(name)) {
              throw new ClassNotFoundException(name);
            }
            byte[] bytes = classFiles.get(name).toByteArray();
            return defineClass(name, bytes, 0, bytes.length);
          }
        };
    Method mainMethod = null;
    for (String className : classFiles.keySet()) {
      Class<?> loadedClass = loader.loadClass(className);
      boolean isPreferred = mainMethod == null || Modifier.isPublic(loadedClass.getModifiers());
      for (Method method : loadedClass.getDeclaredMethods()) {
        if (isPreferred && isMainMethod(method)) {
          mainMethod = method;
        }
      }
    }
    return mainMethod;
  }

  private static boolean isMainMethod(Method method) {
    return method.getName().equals("main")
        && Modifier.isStatic(method.getModifiers())
        && Arrays.equals(method.getParameterTypes(), new Class<?>[] {String[].class});
  }

  /** Prints the stack trace without the launcher's frames. */
  private static void printError(Throwable error, Set<String> programClassNames) {
    StackTraceElement[] frames = error.getStackTrace();
    int frameCount = frames.length;
    while (frameCount > 0 && !programClassNames.contains(frames[frameCount - 1].getClassName())) {
      frameCount--;
    }
    error.setStackTrace(Arrays.copyOf(frames, frameCount));
    System.err.print("Exception in thread \"main\" ");
    error.printStackTrace();
  }
}
