name: Java
description: Types, classes and objects, checked before they run.
icon: hot-beverage
tint: orange
examples:
  - title: Hello
    source: |
      public class Main {
        public static void main(String[] args) {
          System.out.println("Hello!");
        }
      }
  - title: Prime factors
    stdin: 360
    source: |
      import java.util.Scanner;

      public class Factors {
        public static void main(String[] args) {
          var input = new Scanner(System.in);
          int rest = input.nextInt();
          int factor = 2;
          while (rest > 1) {
            if (rest % factor == 0) {
              System.out.println(factor);
              rest /= factor;
            } else {
              factor++;
            }
          }
        }
      }
  - title: Towers of Hanoi
    source: |
      public class Hanoi {
        static void move(int discs,
            char from, char to, char spare) {
          if (discs == 0) return;
          move(discs - 1, from, spare, to);
          System.out.println(from + " → " + to);
          move(discs - 1, spare, to, from);
        }

        public static void main(String[] args) {
          move(3, 'A', 'C', 'B');
        }
      }
lessons:
  java-main:
    title: Meet the compiler
    explanation: >
      Java code lives in a **class**, and starts at the method called `main`. Before anything runs, a compiler checks the whole program and names the lines that break Java's rules. One rule is that a simple statement, such as a method call, ends with a semicolon.
    task: >
      Run the code, read what the compiler says, and fix it.
    hint: >
      The little arrow in the message points at the exact spot. Compare the ends of the two printing lines.
    starter: |
      public class Main {
        public static void main(String[] args) {
          System.out.println("Engines on")
          System.out.println("Lift-off");
        }
      }
    solution: |
      public class Main {
        public static void main(String[] args) {
          System.out.println("Engines on");
          System.out.println("Lift-off");
        }
      }
    output: |
      Engines on
      Lift-off
  java-types:
    title: The missing half
    explanation: >
      Every variable has a **type**. An `int` holds whole numbers and a `double` holds decimals. Dividing one `int` by another throws the remainder away, even if you store the result in a `double` afterwards.
    task: >
      Two astronauts share 7 litres of water. Make the program print `3.5`.
    hint: >
      The half is lost during the division. At least one of the two numbers has to be a decimal type by then.
    starter: |
      public class Main {
        public static void main(String[] args) {
          int litres = 7;
          int crew = 2;
          double share = litres / crew;
          System.out.println(share);
        }
      }
    solution: |
      public class Main {
        public static void main(String[] args) {
          double litres = 7;
          int crew = 2;
          double share = litres / crew;
          System.out.println(share);
        }
      }
    output: 3.5
  java-booleans:
    title: Go or no go
    explanation: >
      A `boolean` is either `true` or `false`, and `if` uses one to choose a branch. `&&` is true only when both sides are, `||` when at least one is, and `!` turns a value into its opposite.
    task: >
      Launch only when there is enough fuel **and** no storm. Today the answer should be `Hold`.
    hint: >
      The test checks the fuel but ignores the weather. Join on a second condition, flipped.
    starter: |
      public class Main {
        public static void main(String[] args) {
          int fuel = 98;
          boolean storm = true;
          if (fuel > 95) {
            System.out.println("Go");
          } else {
            System.out.println("Hold");
          }
        }
      }
    solution: |
      public class Main {
        public static void main(String[] args) {
          int fuel = 98;
          boolean storm = true;
          if (fuel > 95 && !storm) {
            System.out.println("Go");
          } else {
            System.out.println("Hold");
          }
        }
      }
    output: Hold
  java-loops:
    title: Count backwards
    explanation: >
      `for (start; test; step)` runs its start once, then repeats while the test is true, taking the step after each round. `n++` goes up by one and `n--` goes down by one.
    task: >
      Turn the loop round, so that it counts from 5 down to 1.
    hint: >
      All three parts change. If the test stays true for ever, the loop never ends.
    starter: |
      public class Main {
        public static void main(String[] args) {
          for (int n = 1; n <= 5; n++) {
            System.out.println(n);
          }
        }
      }
    solution: |
      public class Main {
        public static void main(String[] args) {
          for (int n = 5; n >= 1; n--) {
            System.out.println(n);
          }
        }
      }
    output: |
      5
      4
      3
      2
      1
  java-strings:
    title: Equal, but not the same
    explanation: >
      A `Scanner` reads input. For strings, `==` asks whether two of them are the very same object in memory, which text that was just read is not. To compare the letters, use a method: `first.equals(second)`.
    task: >
      The input is the right password, `orbit`, yet the hatch stays shut. Fix the comparison.
    hint: >
      Ask the string that was read whether it has the same letters as the password.
    stdin: orbit
    starter: |
      import java.util.Scanner;

      public class Main {
        public static void main(String[] args) {
          Scanner in = new Scanner(System.in);
          String word = in.nextLine();
          if (word == "orbit") {
            System.out.println("Open");
          } else {
            System.out.println("Shut");
          }
        }
      }
    solution: |
      import java.util.Scanner;

      public class Main {
        public static void main(String[] args) {
          Scanner in = new Scanner(System.in);
          String word = in.nextLine();
          if (word.equals("orbit")) {
            System.out.println("Open");
          } else {
            System.out.println("Shut");
          }
        }
      }
    output: Open
  java-arrays:
    title: Off by one
    explanation: >
      An **array** holds a fixed number of values of one type. Its positions start at 0, so an array of length 4 ends at position 3. Asking for a position that doesn't exist stops the program with an exception.
    task: >
      Fix the loop, so that it adds up the mass of all four crates.
    hint: >
      The loop is wrong at both ends: it skips a crate at the start and asks for one too many at the finish.
    starter: |
      public class Main {
        public static void main(String[] args) {
          int[] kg = {120, 80, 45, 200};
          int total = 0;
          for (int i = 1; i <= kg.length; i++) {
            total += kg[i];
          }
          System.out.println(total);
        }
      }
    solution: |
      public class Main {
        public static void main(String[] args) {
          int[] kg = {120, 80, 45, 200};
          int total = 0;
          for (int i = 0; i < kg.length; i++) {
            total += kg[i];
          }
          System.out.println(total);
        }
      }
    output: 445
  java-methods:
    title: Write a method
    explanation: >
      A **method** states the type it returns, its name, and the type of each parameter: `static int twice(int n) { return n * 2; }`. It sits inside the class, next to `main` and not within it.
    task: >
      A space station circles Earth every 90 minutes. Write `orbits`, which takes hours and returns whole orbits.
    hint: >
      Turn the hours into minutes first and divide afterwards, or whole-number division will lose too much.
    starter: |
      public class Main {
        // Write orbits here

        public static void main(String[] args) {
          System.out.println(orbits(3));
          System.out.println(orbits(24));
        }
      }
    solution: |
      public class Main {
        static int orbits(int hours) {
          return hours * 60 / 90;
        }

        public static void main(String[] args) {
          System.out.println(orbits(3));
          System.out.println(orbits(24));
        }
      }
    output: |
      2
      16
  java-lists:
    title: Change the crew
    explanation: >
      Unlike an array, an `ArrayList` can grow and shrink, with `add(value)` and `remove(value)`. The type in angle brackets says what it holds, and the compiler refuses anything else.
    task: >
      `Ivo` flies home and `Sana` arrives. Update the list before it is printed.
    hint: >
      Call two methods on the list, each with a name in double quotes.
    starter: |
      import java.util.ArrayList;

      public class Main {
        public static void main(String[] args) {
          var crew = new ArrayList<String>();
          crew.add("Ivo");
          crew.add("Mei");

          System.out.println(crew);
        }
      }
    solution: |
      import java.util.ArrayList;

      public class Main {
        public static void main(String[] args) {
          var crew = new ArrayList<String>();
          crew.add("Ivo");
          crew.add("Mei");
          crew.remove("Ivo");
          crew.add("Sana");
          System.out.println(crew);
        }
      }
    output: "[Mei, Sana]"
  java-objects:
    title: Build a rover
    explanation: >
      A class is a plan, and `new` builds an **object** from it. Each object has its own copy of the class's variables, called fields. A method works on the fields of the object that it was called on.
    task: >
      Driving uses 2 units of battery for each metre. Finish `drive`.
    hint: >
      Take the cost of the trip away from the field. The parked rover has its own battery, so it stays full.
    starter: |
      class Rover {
        int battery = 100;

        void drive(int metres) {

        }
      }

      public class Main {
        public static void main(String[] args) {
          Rover scout = new Rover();
          Rover parked = new Rover();
          scout.drive(10);
          scout.drive(5);
          System.out.println(scout.battery);
          System.out.println(parked.battery);
        }
      }
    solution: |
      class Rover {
        int battery = 100;

        void drive(int metres) {
          battery -= metres * 2;
        }
      }

      public class Main {
        public static void main(String[] args) {
          Rover scout = new Rover();
          Rover parked = new Rover();
          scout.drive(10);
          scout.drive(5);
          System.out.println(scout.battery);
          System.out.println(parked.battery);
        }
      }
    output: |
      70
      100
  java-inheritance:
    title: Same call, new answer
    explanation: >
      A class that `extends` another inherits its methods. It can **override** one by declaring it again with the same name and types. Java then picks the version that belongs to the actual object, whatever the variable's type.
    task: >
      Make a `Glider` land on a `Runway`, without changing `Craft` or `main`.
    hint: >
      Give the empty class its own version of the landing method, returning a different word.
    starter: |
      class Craft {
        String land() { return "Sea"; }
      }

      class Glider extends Craft {

      }

      public class Main {
        public static void main(String[] args) {
          Craft first = new Craft();
          Craft second = new Glider();
          System.out.println(first.land());
          System.out.println(second.land());
        }
      }
    solution: |
      class Craft {
        String land() { return "Sea"; }
      }

      class Glider extends Craft {
        @Override
        String land() { return "Runway"; }
      }

      public class Main {
        public static void main(String[] args) {
          Craft first = new Craft();
          Craft second = new Glider();
          System.out.println(first.land());
          System.out.println(second.land());
        }
      }
    output: |
      Sea
      Runway
