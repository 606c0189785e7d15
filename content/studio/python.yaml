name: Python
description: Short, readable programs. A good first language.
icon: snake
tint: green
examples:
  - title: Hello
    source: |
      print("Hello!")
  - title: Your age on Mars
    stdin: 30
    source: |
      YEAR_DAYS = {
          "Mercury": 88,
          "Mars": 687,
          "Jupiter": 4333,
      }

      age = float(input("Your age? "))
      for name, days in YEAR_DAYS.items():
          years = age * 365.25 / days
          print(f"{name}: {years:.1f}")
  - title: Roll two dice
    source: |
      from collections import Counter
      from random import randint

      totals = Counter(
          randint(1, 6) + randint(1, 6)
          for _ in range(1000)
      )
      for total in range(2, 13):
          bar = "#" * (totals[total] // 8)
          print(f"{total:2} {bar}")
lessons:
  python-print:
    title: Say something
    explanation: >
      A program is a list of instructions, carried out from the top. `print` shows whatever is between its brackets on a line of its own. Text goes inside quotes, so that Python doesn't mistake it for an instruction.
    task: >
      Add a second line that prints `Time to fly`.
    hint: >
      Copy the shape of the first line and change only the words between the quotes. Capital letters count.
    starter: |
      print("Good evening")
    solution: |
      print("Good evening")
      print("Time to fly")
    output: |
      Good evening
      Time to fly
  python-variables:
    title: Name a number
    explanation: >
      `mice = 4` stores a value under a name, called a **variable**. From then on the name stands for the value. You can calculate with `+`, `-`, `*` for times and `/` for divide.
    task: >
      An owl eats 4 mice a night. Use both variables to work out `total` for a year.
    hint: >
      Replace the zero with a calculation. The same amount every night means multiplying.
    starter: |
      mice = 4
      nights = 365
      total = 0
      print(total)
    solution: |
      mice = 4
      nights = 365
      total = mice * nights
      print(total)
    output: 1460
  python-f-strings:
    title: Fill in the blanks
    explanation: >
      Put an `f` before the opening quote and Python fills in anything between curly brackets. If `eggs` is 3, then `f"{eggs} eggs"` becomes `3 eggs`. Without the `f`, the brackets are printed as they are.
    task: >
      Use both variables to print `Luna flew 12 km`.
    hint: >
      Two things are missing: one letter before the text, and a pair of curly brackets inside it.
    starter: |
      name = "Luna"
      distance = 12
      print("{name} flew distance km")
    solution: |
      name = "Luna"
      distance = 12
      print(f"{name} flew {distance} km")
    output: Luna flew 12 km
  python-input:
    title: Text or number?
    explanation: >
      `input()` reads a line of input, and always gives you **text**, even when it looks like a number. Multiplying text repeats it, so `"ha" * 2` is `haha`. `int("7")` turns text into a whole number.
    task: >
      The input is `21`. Run the code to see the surprise, then make it print double the number.
    hint: >
      Convert what was read before you multiply it.
    stdin: 21
    starter: |
      number = input()
      print(number * 2)
    solution: |
      number = int(input())
      print(number * 2)
    output: 42
  python-if:
    title: Make a decision
    explanation: >
      `if` runs the indented lines below it only when its test is true. `elif` tries another test when the ones above have failed, and `else` catches everything left. Only the first matching branch runs.
    task: >
      Water boils at 100 °C. Add a branch that prints `steam` from 100 upwards.
    hint: >
      The new branch goes between the two you have. "At least" is written `>=`, and the line ends with a colon.
    starter: |
      celsius = 120
      if celsius <= 0:
          print("ice")
      else:
          print("water")
    solution: |
      celsius = 120
      if celsius <= 0:
          print("ice")
      elif celsius >= 100:
          print("steam")
      else:
          print("water")
    output: steam
  python-for:
    title: Count with a loop
    explanation: >
      A `for` loop repeats its indented lines once for each value. `range(1, 4)` supplies 1, 2 and 3: it starts at the first number and stops **before** the second.
    task: >
      Print the first five square numbers, from 1 to 25, one on each line.
    hint: >
      A square is a number times itself. To include 5, where must the range stop?
    starter: |
      for number in range(1, 4):
          print(number)
    solution: |
      for number in range(1, 6):
          print(number * number)
    output: |
      1
      4
      9
      16
      25
  python-lists:
    title: Keep a list
    explanation: >
      A **list** holds several values in order. `rain[0]` is the first, because counting starts at zero. `len`, `sum`, `min` and `max` each take a whole list of numbers and give back one number.
    task: >
      The list holds five days of rain. Print the largest amount, then the average.
    hint: >
      An average is the total divided by how many values there are. There is a function for each half of that.
    starter: |
      rain = [4, 0, 11, 7, 3]
      print(rain[0])
    solution: |
      rain = [4, 0, 11, 7, 3]
      print(max(rain))
      print(sum(rain) / len(rain))
    output: |
      11
      5.0
  python-while:
    title: Fold to the Moon
    explanation: >
      Use `while` when you don't know how many repeats you need. It checks its test before every round and stops once the test is false, so something inside the loop has to change. `folds += 1` adds one to `folds`, and `*= 2` doubles a value.
    task: >
      Each fold doubles the paper's thickness. Count the folds until it reaches the Moon.
    hint: >
      The code folds just once, because it only asks its question once. One word makes it keep asking.
    starter: |
      moon_mm = 384_400_000_000
      paper_mm = 0.1
      folds = 0
      if paper_mm < moon_mm:
          paper_mm *= 2
          folds += 1
      print(folds)
    solution: |
      moon_mm = 384_400_000_000
      paper_mm = 0.1
      folds = 0
      while paper_mm < moon_mm:
          paper_mm *= 2
          folds += 1
      print(folds)
    output: 42
  python-functions:
    title: Write a function
    explanation: >
      `def` gives a name to a piece of code, so you can use it again with different values. The name in brackets is a **parameter**: it holds the value passed in. `return` hands the answer back.
    task: >
      Finish the function. To get Fahrenheit, multiply by 9, divide by 5 and add 32.
    hint: >
      At the moment the function hands back its parameter unchanged. Do the three steps on that same line.
    starter: |
      def to_fahrenheit(celsius):
          return celsius

      print(to_fahrenheit(100))
      print(to_fahrenheit(-40))
    solution: |
      def to_fahrenheit(celsius):
          return celsius * 9 / 5 + 32

      print(to_fahrenheit(100))
      print(to_fahrenheit(-40))
    output: |
      212.0
      -40.0
  python-dictionaries:
    title: Count the letters
    explanation: >
      A **dictionary** stores values under keys: `counts["a"] = 1`. Reading a key that isn't there is an error, but `counts.get("a", 0)` gives 0 instead. That makes dictionaries ideal for tallies.
    task: >
      Every letter of this DNA strand is counted as 1. Fix the tally.
    hint: >
      Each time a letter turns up, its new count is its count so far plus one. What should "so far" be the first time?
    starter: |
      counts = {}
      for base in "GATTACA":
          counts[base] = 1

      for base in counts:
          print(base, counts[base])
    solution: |
      counts = {}
      for base in "GATTACA":
          so_far = counts.get(base, 0)
          counts[base] = so_far + 1

      for base in counts:
          print(base, counts[base])
    output: |
      G 1
      A 3
      T 2
      C 1
