# An alias that several foods list resolves to the food named here.
{}
