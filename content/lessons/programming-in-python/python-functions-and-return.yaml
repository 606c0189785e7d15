takeaway: A function gives a name to a calculation, taking values in through its parameters and handing one back with return.
keywords: [Python, function, def, return, parameter, argument, local variable, reuse, None]
steps:
  fare:
    title: One rule, twenty screens
    text: A taxi costs 3 to start and 2 a kilometre. An app needs that sum on twenty screens. Copy it twenty times and, when prices rise, you will miss one. So **define** it once, as a **function**. Nothing inside runs until another line **calls** it by name.
    figure:
      alt: The function calculate_fare takes km, sets fare to 3 plus 2 times km, and returns fare. It is called with 5, giving 13, and with 10, giving 23.
      code:
        language: python
        source: |
          def calculate_fare(km):
              fare = 3 + 2 * km
              return fare

          print(calculate_fare(5))   # 13
          print(calculate_fare(10))  # 23
  machine:
    text: A call is a round trip. The value in brackets goes in and takes the name of the **parameter**, `km`. The body runs. Then `return` sends a result back, and that result stands **in place of the call**, as if you had typed it there.
    figure:
      alt: In the line cost = calculate_fare(4) + 1, the 4 travels into the function as km. The function returns 11, and the line becomes cost = 11 + 1.
      drawing:
        height: 200
        svg: |
          <rect x=86 y=8 w=156 h=28 rx=7 fill=blue-soft/>
          <g mono size=14><text x=80 y=22 anchor=end>cost =</text><text x=164 y=22>calculate_fare(4)</text><text x=248 y=22 anchor=start>+ 1</text></g>
          <path d="M198 58h48l-14 20h-20ZM150 128h28l6 14h-40Z" fill=grey-mid/>
          <rect x=74 y=76 w=180 h=54 rx=12 fill=blue-mid/>
          <icon name=gear x=102 y=103 size=34/>
          <text x=184 y=103 mono size=15 bold color=black>3 + 2 * km</text>
          <arrow from=222,37 to=222,68 color=orange/><text x=282 y=56 color=orange bold>km is 4</text>
          <arrow from=164,140 to=164,163 color=green/><text x=228 y=149 color=green bold>returns 11</text>
          <rect x=144 y=166 w=40 h=28 rx=7 fill=green-soft/>
          <g mono size=14><text x=138 y=180 anchor=end>cost =</text><text x=164 y=180 bold>11</text><text x=190 y=180 anchor=start>+ 1</text></g>
  two-rides:
    gap: The function `calculate_fare(km)` returns `3 + 2 * km`. So `calculate_fare(2) + calculate_fare(6)` comes to ___.
    answer: 22
    hint: Replace each call by its own result before adding.
    why: The calls become 7 and 15. One 8 km ride would cost only 19, because each call adds the starting charge afresh.
  call-order:
    timeline: A program defines `double_number`, and then runs `print(double_number(2 + 3))`. Order what happens.
    answer:
      Python stores the definition without running it: Step 1
      2 + 3 is worked out: Step 2
      The parameter is given the value 5: Step 3
      The function returns 10: Step 4
      A number appears on the screen: Step 5
    hint: Work from the innermost brackets outwards.
    why: A function receives a finished value, so the sum comes before the call. In the same way, `print` must wait for the function's result.
  print-or-return:
    text: Printing and returning are easy to confuse. `print` shows a value to a **person**, and the program cannot get it back. `return` hands a value to the **program**, and shows nothing. A function that ends without a `return` hands back a special empty value, `None`.
  missing-return:
    tap: What appears on the screen when this area program runs?
    figure:
      alt: The function calculate_area takes side and prints side times side. The program sets area to calculate_area of 3 and then prints area.
      code:
        language: python
        source: |
          def calculate_area(side):
              print(side * side)

          area = calculate_area(3)
          print(area)
    answer: 9, then None
    wrong:
      9, then 9 again: The 9 went to the screen. It was never handed back, so `area` did not receive it.
      9, just once: Two `print` calls run, one inside the function and one outside.
      None, then 9: The function runs first, during the assignment, so its output comes first.
    hint: What does this function hand back to the line that called it?
    why: The function shows 9 and ends without returning anything, so `area` becomes `None`. Replacing its `print` with `return` would fix it.
  local-names:
    text: Names assigned inside a function are normally **local**. They exist for one call and then vanish, and they do not disturb a variable of the same name outside. That is why you can use a stranger's function without knowing what names they chose.
    icon: door
  untouched:
    estimate: A function `add_bonus(points)` runs `points = points + 10` and then `return points`. Outside it, a program sets `points = 5` and `result = add_bonus(points)`. What is `points + result` now?
    answer: 20
    unit: points
    tolerance: 0
    hint: There are two separate variables called points. Which one changed?
    why: Only the local variable became 15, and that value was returned as `result`. The outer `points` is still 5, so the sum is 5 + 15.
  compose:
    sort: "`add_one(n)` returns `n + 1`, and `square_number(n)` returns `n * n`. Order these calls by their results."
    answer: ["`add_one(add_one(3))`", "`square_number(3)`", "`add_one(square_number(3))`", "`square_number(add_one(3))`"]
    ends: [Smallest, Largest]
    hint: The inner call's result becomes the outer call's input.
    why: They give 5, 9, 10 and 16. Because each function returns its value, small functions can be plugged together into bigger ones.
